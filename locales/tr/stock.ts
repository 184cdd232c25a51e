import type * as en from '../en';

export const stock: typeof en.stock = {
  warehouses: 'Depolar',
  stacks: 'İstifler',
  noStock: 'Stok yok',
  inStock: 'Stokta',
  location: 'Konum',
  directions: 'Yol tarifi',
  mapHint:
    'Haritada deponun yerine dokunun ya da enlem ve boylamını yazın. Örnek: 37.6012,\u00a032.8123',
  noMapHint:
    'Bu uygulamada harita yok. Enlem ve boylamı yazın, örneğin 37.6012,\u00a032.8123. Yaklaşık konum yeterli, sonra değiştirebilirsiniz.',
  sell: 'Stoktan sat',
  move: 'Başka istife taşı',
  undelivered: 'Teslim edilmemiş yükler',
  incoming: 'Geliyor, henüz stoka girmedi',
  outgoing: 'Stoktan düşüldü',
  movements: 'Hareketler',
  noMovements: 'Henüz hareket yok',
  noMovementsHint: 'Açılış stokunu girin ya da bu istife yük gönderin.',
  from: 'Giriş: {{name}}',
  to: 'Çıkış: {{name}}',
  redirected: 'Yönlendirilen yük: {{name}}',
  returned: 'Stoka geri eklendi',
  withdrawn: 'Stoktan düşüldü',
  runningTotal: 'Stok {{qty}}',
  stockAfter: 'İşlemden sonra stok',
  reasons: {
    opening: 'Açılış stoku',
    recount: 'Sayım',
    loss: 'Fire',
  },
  adjustmentQty: {
    opening: 'İstifteki miktar',
    recount: 'Sayılan miktar',
    loss: 'Fire miktarı',
  },
};

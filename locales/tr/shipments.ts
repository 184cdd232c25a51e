import type * as en from '../en';

export const shipments: typeof en.shipments = {
  title: 'Sevkiyat',
  ownTitle: 'Seferlerim',
  detailTitle: 'Sevkiyat',
  search: 'Plaka, yer ya da müşteri',
  empty: 'Henüz sevkiyat yok – ekleyin',
  ownEmpty: 'Henüz seferiniz yok – yöneticiden isteyin',
  create: 'Yeni sevkiyat',
  driver: 'Şoför',
  total: 'Toplam',
  noSources: 'Önce bir iş başlatın ya da istif ekleyin. Burada görünür.',
  productAndUnit: 'Ürün ve birim',
  productPlaceholder: '“Nereden” seçilince doldurulur',
  pricePer: {
    bale: 'Balya fiyatı',
    tonne: 'Ton fiyatı',
  },
  states: {
    loaded: 'Yüklendi',
    in_transit: 'Yolda',
    delivered: 'Teslim edildi',
    cancelled: 'İptal edildi',
    reversed: 'Geri alındı',
  },
  startShipment: 'Yola çık',
  deliverShipment: 'Teslim et',
  deliveryQuestion: {
    title: 'Bu yük teslim edildi mi?',
    confirm: 'Evet, teslim edildi',
  },
  slideToDeliver: 'Teslim için kaydırın',
  destTypes: {
    customer: 'Satış',
    stack: 'Depoya',
  },
  cannotSell:
    'Satış yapamazsınız, çünkü satış için fiyat gerekir ve fiyatları görme yetkiniz yok. İşletme sahibinden isteyin. İstife yük gönderebilirsiniz.',
  inStock: 'Stokta {{qty}}',
  priceUnit: 'Fiyatlandırma',
  priceUnits: {
    bale: 'Balya başına',
    tonne: 'Ton başına',
  },
  lastPrice: {
    bale: 'Bu müşteriye son balya fiyatı: {{price}}',
    tonne: 'Bu müşteriye son ton fiyatı: {{price}}',
  },
  balanceAfterDelivery: 'Teslimden sonra {{name}}',
  balanceAfterChange: 'Bu işlemden sonra {{name}}',
  deliveryDate: 'Teslim tarihi',
  edit: {
    loaded: 'Yükü düzenle',
    in_transit: 'Yönlendir ya da düzenle',
    delivered: 'Sevkiyatı düzelt',
  },
  cancel: {
    action: 'Yükü iptal et',
    title: 'Bu yük iptal edilsin mi?',
    message: '{{qty}} yüklendiği yere geri dönecek: {{source}}.',
    confirm: 'Evet, yükü iptal et',
  },
  reverse: {
    action: 'Sevkiyatı geri al',
    amount: 'Cariden düşülecek',
    explanation:
      'Yanlışlıkla girilen yük içindir. Stok ve cari hareketleri ters kayıtla kapatılır, iki kayıt da saklanır. Bu işlemden dönülemez.',
  },
  repeat: {
    action: 'Seferi tekrarla',
    confirm: '{{qty}} yükle',
  },
  weighing: {
    title: 'Kantar',
    action: 'Yükü tart',
    correct: 'Tartımı düzelt',
    net: 'Net ağırlık',
    netKg: 'Net (kg)',
    kilograms: '{{value}} kg',
    lastTare: '{{plate}} için son dara: {{value}} kg',
    required: 'Bu yük teslimden önce tartılmalı.',
  },
  history: {
    title: 'Geçmiş',
    reason: 'Neden: {{reason}}',
  },
  filters: {
    show: 'Filtreleri göster',
    clear: 'Filtreleri temizle',
  },
  field: {
    loaded: 'Yüklenen',
    remaining: 'Tarlada kalan',
    exceeded:
      'Yüklenen miktar üretimden {{qty}} fazla. Yükleri kontrol edin ya da eksik üretimi girin.',
  },
};

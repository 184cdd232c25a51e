import type * as en from '../en';

export const shipments: typeof en.shipments = {
  title: 'Sevkiyat',
  ownTitle: 'Seferlerim',
  detailTitle: 'Sevkiyat',
  search: 'Plaka, yer ya da müşteri ara',
  empty: 'Henüz sevkiyat yok – ekleyin',
  ownEmpty: 'Henüz seferiniz yok – yöneticiden isteyin',
  create: 'Yeni sevkiyat',
  driver: 'Şoför',
  total: 'Toplam',
  noSourceJobs: 'Önce bir iş başlatın. Tarlası burada görünür.',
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
};

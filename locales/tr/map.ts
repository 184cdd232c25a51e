import type * as en from '../en';

export const map: typeof en.map = {
  title: 'Harita',
  unavailable: 'Bu uygulamada harita kurulu değil',
  emptyReadOnly: 'Henüz parsel yok – yönetici ekler',
  nextStepSeason: 'Önce ne ürettiğinizi seçin, sonra çalıştığınız tarlaları işaretleyin.',
  nextStepParcel: 'Her parsel burada işinin renginde görünür.',
  setUpProducts: 'Ürünlerinizi seçin',
  showAllParcels: 'Tüm parselleri göster',
  ownJobs: 'Buradaki işleriniz',
  noOwnJobs: 'Bu parselde işiniz yok.',
};

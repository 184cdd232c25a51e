import type * as en from '../en';

export const agreements: typeof en.agreements = {
  title: 'Anlaşmalar',
  add: 'Anlaşma ekle',
  empty: 'Henüz anlaşma yok – ekleyin',
  cancelled: 'İptal edildi',
  direction: 'Kim ödüyor?',
  directions: {
    farmer_pays: 'Çiftçi bize öder',
    contractor_pays: 'Biz çiftçiye öderiz',
  },
  directionHints: {
    farmer_pays: 'İşi biz yaparız, ücretini çiftçi öder.',
    contractor_pays: 'Ürünü çiftçiden satın alırız.',
  },
  contractedM2: 'Anlaşılan alan',
  markedM2: 'Ölçülen alan',
  variance: 'Alan farkı',
  comparedTogether: 'Bu arazide {{agreementCount}} anlaşma var; birlikte karşılaştırılır.',
};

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
  areaHint: 'Haritada ölçülen: {{area}}',
  variance: 'Alan farkı',
  parcelCount_one: '{{count}} parseli kapsar',
  parcelCount_other: '{{count}} parseli kapsar',
  comparedTogether: 'Bu arazide {{agreementCount}} anlaşma var; birlikte karşılaştırılır.',
  edit: 'Anlaşmayı düzenle',
  showAllAgreements: '{{total}} anlaşmanın tümünü göster',
  showAllParcels: '{{total}} parselin tümünü göster',
  rate: 'Fiyat',
  areaUnit: 'Alan birimi',
  areaUnits: { m2: 'm²', decare: 'Dekar', hectare: 'Hektar' },
  rateLabels: { m2: 'm² fiyatı', decare: 'Dekar fiyatı', hectare: 'Hektar fiyatı' },
  reasonHint: 'Fark hesaba işlenirken bu açıklama da yazılır.',
  settlement: {
    title: 'Ölçülen alana göre hesapla',
    confirm: 'Evet, farkı işle',
    reason: 'Ölçülen alana göre hesaplandı',
    explanation:
      'Anlaşılan alan {{contractedArea}} yerine {{markedArea}} olur ve fark hesaba işlenir.',
    blockers: {
      shared_parcel:
        'Ölçülen alana göre hesaplanamaz: aynı parsel bu sezon başka bir anlaşmada da var ve iki kez ücretlendirilir. Bunun yerine anlaşılan alanı düzenleyin.',
      no_difference: 'Anlaşılan alan ölçülen alanla aynı; işlenecek fark yok.',
    },
  },
  cancellation: {
    title: 'Anlaşmayı iptal et',
    confirm: 'Evet, iptal et',
    explanation:
      '“{{name}}” anlaşmasının tutarı ters kayıtla geri alınır. Tahsilat ve ödemeler değişmez. Bu işlemden dönülemez.',
  },
};

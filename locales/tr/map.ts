import type * as en from '../en';

export const map: typeof en.map = {
  title: 'Harita',
  unavailable: 'Harita bu telefonda kullanılamıyor',
  emptyReadOnly: 'Henüz parsel yok – yönetici ekler',
  nextStepSeason: 'Önce ne ürettiğinizi seçin, sonra çalıştığınız tarlaları işaretleyin.',
  nextStepParcel: 'Her parsel burada işinin renginde görünür.',
  setUpProducts: 'Ürünlerinizi seçin',
  showAllParcels: 'Tüm parselleri göster',
  ownJobs: 'Buradaki işleriniz',
  noOwnJobs: 'Bu parselde işiniz yok.',
  showOwnPosition: 'Yerimi göster',
  expandPanel: 'Filtreleri ve diğerlerini göster',
  collapsePanel: 'Haritayı büyüt',
  search: 'Parsel bul',
  searchHint: 'Ad, çiftçi, köy ya da ada ve parsel numarasıyla',
  directions: 'Yol tarifi',
  directionsTo: 'Yol tarifi: {{label}}',
  assignedJob: 'İşiniz: {{name}}',
  current: {
    title: '{{name}} parselindesiniz',
    logProduction: 'Üretim gir',
    openJob: 'İşi aç',
    openParcel: 'Parseli aç',
  },
  filters: { title: 'Gösterilen işler', allProducts: 'Tüm ürünler', allSeasons: 'Tüm sezonlar' },
  offline: {
    title: 'Haritayı çevrimdışı kaydet',
    summary: 'Tarlalarınızı telefon çekmezken de görün',
    description:
      'Parsellerinizin çevresindeki görüntüleri bu telefonda saklar. Mümkünse Wi-Fi kullanın.',
    megabytes: '{{value}} MB',
    estimate: 'İndirilecek, yaklaşık',
    savedSize: 'Bu telefonda',
    exceedsLimit: 'Hepsi sığmayabilir. O zaman bazı parseller yakından daha bulanık görünür.',
    download: 'İndir',
    progress: 'İndiriliyor – %{{percent}}',
    keepOpen: 'Çalışmaya devam edebilirsiniz. Bitene kadar Windrow açık kalsın.',
    cancel: 'İndirmeyi iptal et',
    delete: 'Kayıtlı haritayı sil',
    deleteWarning:
      'Kayıtlı görüntüler silinsin mi? Parselleriniz kalır. Yeniden kaydetmek için bağlantı gerekir.',
    keep: 'Kalsın',
    results: {
      complete: 'Harita tüm parselleriniz için kayıtlı.',
      partial: 'Kaydedildi. Harita sağlayıcısında bazı yerlerin görüntüsü yok.',
      cancelled: 'İndirme iptal edildi. Sonraki indirme kaldığı yerden sürer.',
      limit_reached:
        'Haritaya ayrılan yer dolduğu için bazı görüntüler eksik. Eski parselleri temizlemek için kayıtlı haritayı silip yeniden indirin.',
      failed:
        'Haritanın bir kısmı kaydedilemedi. Bağlantınızı ve telefondaki boş yeri kontrol edip kalanını indirin.',
    },
  },
};

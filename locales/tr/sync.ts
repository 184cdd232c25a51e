import type * as en from '../en';

export const sync: typeof en.sync = {
  title: 'Eşitleme durumu',
  offlineBanner: 'Çevrimdışı – konumlar duraklatıldı',
  upToDate: 'Her şey güncel',
  pendingCount_one: '{{count}} değişiklik bekliyor',
  pendingCount_other: '{{count}} değişiklik bekliyor',
  rejectedCount_one: '{{count}} kayıt kontrol bekliyor',
  rejectedCount_other: '{{count}} kayıt kontrol bekliyor',
  lastSynced: 'Son eşitleme {{time}}',
  syncNow: 'Şimdi eşitle',
  nothingWaiting: 'Bekleyen kayıt yok',
  nothingElseWaiting: 'Bekleyen başka kayıt yok',
  explanation: 'Kayıtlarınız önce bu telefona yazılır, telefon çekince kendiliğinden gönderilir.',
  failures: {
    connection: {
      title: 'Bağlantı yok',
      message:
        'Sunucuya ulaşılamıyor. Kayıtlarınız bu telefonda duruyor; Windrow denemeyi sürdürüyor.',
    },
    server: {
      title: 'Sunucuda sorun var',
      message:
        'Sunucu şu an değişiklik almıyor. Kayıtlarınız bu telefonda duruyor; Windrow denemeyi sürdürüyor.',
    },
    storage: {
      title: 'Güncellemeler kaydedilemiyor',
      message:
        'Telefon son güncellemeleri kaydedemedi. Biraz yer açın; Windrow denemeyi sürdürüyor.',
    },
  },
  needsAttention: 'Kontrol bekleyenler',
  nothingRejected: 'Kontrol bekleyen kayıt yok',
  rejectedExplanation:
    'Bu kayıtlar kabul edilmedi ve henüz hesaba katılmıyor. Nedenini giderip yeniden gönderin ya da silin.',
  reasons: {
    rejectedDependency: 'Bu kayıt, yukarıdaki kabul edilmeyen bir kayda bağlı. Önce onu düzeltin.',
    deletedReference: '“{{field}}” için seçtiğiniz kayıt silinmiş. Başkasını seçin.',
    stockChanged: '{{name}} stoğu o sırada yetmedi. Şimdi {{qty}} var.',
  },
  retry: 'Gönder',
  retryAll: 'Hepsini sırayla gönder',
  stillRejected_one: '{{count}} kayıt hâlâ kaydedilemiyor',
  stillRejected_other: '{{count}} kayıt hâlâ kaydedilemiyor',
  editEntry: 'Kaydı düzenle',
  saveAndRetry: 'Kaydet ve gönder',
  discard: {
    action: 'Sil',
    title: 'Bu kayıt silinsin mi?',
    message: 'Başka kopyası yok ve geri getirilemez.',
    confirm: 'Evet, sil',
  },
  first: {
    title: 'Ekibin kayıtları alınıyor',
    subtitle: 'Bu bir kez yapılır. Sonrasında Windrow, telefon çekmese de çalışır.',
  },
  ended: {
    title: 'Artık bu ekipte değilsiniz',
    subtitle:
      'Ekibin kayıtları bu telefondan silinecek. Sonra başka bir ekip kurabilir ya da bir ekibe katılabilirsiniz.',
    unsent_one:
      '{{count}} kayıt ekibe ulaşmadı. Şimdi işletme sahibiyle paylaşın; bir daha göremezsiniz.',
    unsent_other:
      '{{count}} kayıt ekibe ulaşmadı. Şimdi işletme sahibiyle paylaşın; bir daha göremezsiniz.',
    share: 'Metin olarak paylaş',
    deleteTitle: 'Gönderilmemiş kayıtlar silinsin mi?',
    deleteConfirm: 'Sil ve devam et',
  },
};

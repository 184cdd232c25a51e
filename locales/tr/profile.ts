import type * as en from '../en';

export const profile: typeof en.profile = {
  title: 'Profil',
  language: 'Dil',
  appearance: 'Görünüm',
  appearances: {
    system: 'Telefonla aynı',
    light: 'Açık',
    dark: 'Koyu',
  },
  edit: 'Profili düzenle',
  details: 'Bilgileriniz',
  currentMachine: 'Kullanılan makine',
  machineHint: 'Ekibiniz haritada bu makinenin simgesini görür.',
  phoneHint: 'Ekibiniz acil durumda bu numarayı arar.',
  notSet: 'Girilmedi',
  workGroup: 'Ekip',
  account: 'Hesap',
  changePassword: 'Şifreyi değiştir',
  currentPassword: 'Mevcut şifre',
  changePasswordNote: 'Diğer telefonlarınızda oturum kapanır. Bu telefonda açık kalır.',
  privacyPolicy: 'Gizlilik politikası',
  connectionRequired: 'Bunun için bağlantı gerekir. Telefon çekince yeniden deneyin.',
  leave: {
    action: 'Ekipten ayrıl',
    title: '{{name}} ekibinden ayrılıyor musunuz?',
    message:
      'Ekibin kayıtları bu telefondan silinir. Girdiğiniz işler ekipte kalır. Geri dönmek için yeni bir davet kodu gerekir.',
    unsent_one: '{{count}} değişiklik ekibe ulaşmadı; şimdi ayrılırsanız hiç ulaşmayacak.',
    unsent_other: '{{count}} değişiklik ekibe ulaşmadı; şimdi ayrılırsanız hiç ulaşmayacak.',
    confirm: 'Ayrıl',
    confirmUnsent: 'Yine de ayrıl',
  },
  deletion: {
    title: 'Verilerimi sil',
    heading: 'Bu işlem hesabınızı siler',
    irreversible: 'Hemen uygulanır ve geri alınamaz.',
    deletedTitle: 'Neler silinir',
    deleted:
      'Hesabınız, adınız, e-postanız, telefon numaranız ve konumlarınız sunucudan ve bu telefondan silinir.',
    retainedTitle: 'Neler kalır',
    retained:
      'Girdiğiniz işler, balya sayıları, sevkiyatlar ve ödemeler “Eski üye” adıyla ekipte kalır.',
    groupTitle: 'Ekibiniz de silinir',
    groupDeleted:
      '{{name}} ekibinin tek üyesi siz olduğunuz için tüm parseller, işler, sevkiyatlar ve hesaplar da silinir.',
    ownerTitle: 'Ekibin bir sahibi olmalı',
    ownerMessage:
      '{{name}} ekibinde başkaları da çalışıyor. Ekibi birine devredin ya da silin. Sonra hesabınızı silebilirsiniz.',
    chooseOwner: 'Yeni sahibi seçin',
    action: 'Hesabımı sil',
    confirmTitle: 'Hesabınız kalıcı olarak silinsin mi?',
    confirm: 'Kalıcı olarak sil',
    unsent_one: '{{count}} değişiklik ekibe ulaşmadı ve kaybolacak.',
    unsent_other: '{{count}} değişiklik ekibe ulaşmadı ve kaybolacak.',
    done: 'Hesabınız silindi',
  },
  staff: {
    title: 'Personel',
    summary: 'Üyeler, yetkiler ve davet kodu',
    members: 'Üyeler',
    member: 'Üye',
    you: 'Siz',
    empty: 'Henüz kimse yok – davet kodunu paylaşın',
    customPermissions: 'Özel yetkiler',
    role: 'Görev',
    roleHint: 'Görev değişince aşağıdaki yetkiler sıfırlanır. Değişiklikler hemen uygulanır.',
    saving: 'Kaydediliyor…',
    memberRemoved: 'Bu kişi artık ekipte değil',
    invite: {
      hint: 'Bu kodu bilen herkes operatör olarak katılabilir.',
      share: 'Paylaş',
      renew: 'Yeni kod',
      text: 'Windrow’da {{name}} ekibine katılın: hesap oluşturun, “Kodla katıl” sekmesini seçin ve şu kodu girin: {{code}}',
      renewTitle: 'Davet kodu yenilensin mi?',
      renewMessage: 'Eski kod artık çalışmaz. Katılmış olanlar ekipte kalır.',
      renewConfirm: 'Kodu yenile',
      renewed: 'Davet kodu yenilendi',
    },
    remove: {
      action: 'Ekipten çıkar',
      title: '{{name}} ekipten çıkarılsın mı?',
      message:
        'Erişimi hemen kapanır ve davet kodu değişir. Girdiği kayıtlar kalır, ancak telefonunun henüz göndermedikleri size ulaşmaz.',
      confirm: 'Çıkar',
      done: '{{name}} ekipten çıkarıldı',
    },
    transfer: {
      action: 'Ekibi devret',
      title: '{{name}} işletme sahibi olsun mu?',
      message:
        'Siz yönetici olursunuz. Personeli yalnızca yeni sahip yönetebilir; ekibi yalnızca o silebilir ya da geri devredebilir.',
      confirm: 'Devret',
      done: '{{name}} artık işletme sahibi',
    },
    categories: {
      field: 'Tarla işleri',
      transport: 'Sevkiyat ve stok',
      office: 'Para ve iletişim',
    },
    permissions: {
      log_production: {
        title: 'Üretim girer',
        description: 'Kendi işlerini başlatır, bitirir; balya ya da ton girer.',
      },
      manage_jobs: {
        title: 'İş planlar',
        description: 'İş açar, atar, düzeltir; makineleri düzenler.',
      },
      manage_parcels: {
        title: 'Parsel ve çiftçileri düzenler',
        description: 'Parsel çizer, değiştirir, birleştirir; çiftçi ekler.',
      },
      manage_seasons: {
        title: 'Sezon ve ürünleri düzenler',
        description: 'Ürün ekler, etkin sezonu seçer.',
      },
      drive_shipments: {
        title: 'Yük taşır',
        description: 'Kendisine verilen yükleri yola çıkarır, tartar, teslim eder.',
      },
      repeat_shipments: {
        title: 'Seferi tekrarlar',
        description: 'Aynı güzergâhta kendine yeni sefer açar.',
      },
      manage_shipments: {
        title: 'Sevkiyatları yönetir',
        description: 'Sevkiyat açar, düzeltir, iptal eder.',
      },
      manage_stock: {
        title: 'Stoku yönetir',
        description: 'Depoları düzenler; sayım ve fire girer.',
      },
      view_finance: {
        title: 'Fiyat ve hesapları görür',
        description: 'Fiyatlar, bakiyeler, giderler ve raporlar.',
      },
      manage_finance: {
        title: 'Hesap hareketi girer',
        description:
          'Ödemeler, anlaşmalar, giderler ve müşteriler. “Fiyat ve hesapları görür” yetkisini de açar.',
      },
      view_contacts: {
        title: 'İletişim bilgilerini görür',
        description: 'Çiftçi ve müşteri telefonları ile çiftçi notları.',
      },
    },
  },
  groupSettings: {
    title: 'Ekip ayarları',
    summary: 'Ad, para birimi, ölçü ve acil numara',
    readOnly: 'Bu ayarları yalnızca işletme sahibi değiştirebilir.',
    timeZone: 'Saat dilimi',
    timeZoneHint: 'Gece sevkiyatının hangi güne yazılacağını belirler.',
    areaUnit: 'Alan birimi',
    areaUnits: {
      m2: 'Metrekare',
      decare: 'Dekar',
      hectare: 'Hektar',
    },
    emergencyNumber: 'Acil durum numarası',
    emergencyNumberHint: 'SOS düğmesi bu numarayı aramayı önerir.',
  },
  groupDeletion: {
    title: 'Ekibi sil',
    heading: '{{name}} silinsin mi?',
    recordsTitle: 'Tüm kayıtlar silinir',
    records: 'Parseller, işler, sevkiyatlar, stok, anlaşmalar, ödemeler ve alacaklarınız.',
    membersTitle: 'Herkesin erişimi kapanır',
    members:
      'Sizin ve ekibinizin kullanıcı hesapları kalır; başka bir ekip kurabilir ya da bir ekibe katılabilirsiniz.',
    nameLabel: 'Onaylamak için “{{name}}” yazın',
    action: 'Ekibi ve tüm kayıtları sil',
    done: 'Ekip silindi',
  },
};

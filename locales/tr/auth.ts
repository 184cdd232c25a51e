import type * as en from '../en';

export const auth: typeof en.auth = {
  email: 'E-posta',
  password: 'Şifre',
  newPassword: 'Yeni şifre',
  signOut: 'Çıkış yap',
  sessionExpired: 'Lütfen yeniden giriş yapın. Gönderilmemiş değişiklikler bu telefonda duruyor.',
  signin: {
    title: 'Hoş geldiniz',
    subtitle: 'Tarlalarınız, sevkiyatlarınız ve hesaplarınız; telefon çekse de çekmese de.',
    submit: 'Giriş yap',
    footer: 'Yeni misiniz? Hesap oluşturun',
  },
  signup: {
    title: 'Hesabınızı oluşturun',
    subtitle: 'Sonra kendi ekibinizi kurun ya da bir ekibe katılın.',
    submit: 'Hesap oluştur',
    footer: 'Hesabınız var mı? Giriş yapın',
  },
  reset: {
    link: 'Şifrenizi mi unuttunuz?',
    title: 'Şifrenizi sıfırlayın',
    subtitle: 'Yeni şifre belirlemeniz için e-postanıza bir kod göndereceğiz.',
    sendCode: 'Kod gönder',
    unavailable:
      'Bu sunucu e-posta gönderemediği için şifre sıfırlanamıyor. Sunucuyu işleten kişiye başvurun.',
    footer: 'Girişe dön',
    codeTitle: 'E-postanıza bakın',
    codeSubtitle:
      '{{email}} adresiyle bir hesap varsa kod yolda. Kod {{minutes}} dakika geçerlidir.',
    code: 'E-postadaki kod',
    submit: 'Yeni şifreyi kaydet',
    resendCode: 'Yeni kod gönder',
    codeResent: 'Yeni kod yolda',
    done: 'Şifre değişti. Yeni şifrenizle giriş yapın.',
  },
  group: {
    title: 'Ekibiniz',
    subtitle: 'İşletmeniz için ekip kurun ya da işletme sahibinin verdiği kodla katılın.',
    tabs: {
      create: 'Ekip kur',
      join: 'Kodla katıl',
    },
    name: 'İşletme adı',
    currencyHint: 'TRY ya da EUR gibi üç harf. İlk hesap hareketinden sonra değişmez.',
    create: 'Ekibi kur',
    inviteCode: 'Davet kodu',
    inviteCodeHint: '6 harf ve rakam. İşletme sahibinin Personel ekranında yazar.',
    join: 'Ekibe katıl',
  },
  signOutWarning: {
    unsentTitle_one: '{{count}} değişiklik yalnızca bu telefonda',
    unsentTitle_other: '{{count}} değişiklik yalnızca bu telefonda',
    unsent: 'Bu telefonda yeniden giriş yapana kadar ekibiniz bu kayıtları göremez.',
    offlineTitle: 'Bağlantı yokken çıkış yapılsın mı?',
    offline:
      'Telefon çekene kadar yeniden giriş yapamazsınız. O zamana kadar kayıt giremez, SOS’i kullanamazsınız.',
    confirm: 'Yine de çıkış yap',
  },
  storageUnavailable: {
    title: 'Kayıtlar açılamıyor',
    message:
      'Hiçbir şey silinmedi. Telefonun kilidini açın, boş yer olduğunu kontrol edin ve yeniden deneyin.',
  },
};

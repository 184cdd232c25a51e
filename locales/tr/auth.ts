import type * as en from '../en';

export const auth: typeof en.auth = {
  email: 'E-posta',
  password: 'Şifre',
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
    inviteCodeHint: '6 harf ve rakam',
    join: 'Ekibe katıl',
  },
  unsentWarning: {
    title_one: '{{count}} değişiklik yalnızca bu telefonda',
    title_other: '{{count}} değişiklik yalnızca bu telefonda',
    message: 'Bu telefonda yeniden giriş yapana kadar ekibiniz bu kayıtları göremez.',
    confirm: 'Yine de çıkış yap',
  },
  storageUnavailable: {
    title: 'Windrow kayıtlarını açamıyor',
    message:
      'Hiçbir şey silinmedi. Telefonun kilidini açın, boş yer olduğunu kontrol edin ve yeniden deneyin.',
  },
};

import type { PageTexts } from './en';

export const turkishTexts: PageTexts = {
  privacy: {
    title: 'Gizlilik',
    sections: [
      {
        heading: 'Hesabınız',
        paragraphs: [
          'Bu sunucu e-posta adresinizi, şifrenizin özetini (hash), açık oturumlarınızı ve telefonunuz kaydettiyse cihaz anahtarını saklar. Adresiniz giriş yapmanız ve istediğinizde şifre sıfırlama kodu gönderilmesi için kullanılır.',
          'Ekibiniz adınızı, rolünüzü, yetkilerinizi, kullandığınız makineyi ve girdiyseniz telefon numaranızı görür. E-posta adresinizi görmez.',
        ],
      },
      {
        heading: 'Konumunuz',
        paragraphs: [
          'Konum paylaşımı siz açana kadar kapalıdır. Açıkken uygulama, ekranda olmasa bile konumunuzu, yönünüzü, hızınızı ve konum doğruluğunu ekibinize gönderir. Yalnızca son konum saklanır. Paylaşımı kapattığınız sunucuya ulaştığında veya ekipten ayrıldığınızda bu konum silinir.',
          'Acil durum çağrısı, paylaşım kapalı olsa da konumunuzu ekibe gönderir. Bu konum, hesabınız veya ekip silinene kadar çağrıyla birlikte saklanır.',
        ],
      },
      {
        heading: 'İş kayıtları',
        paragraphs: [
          'Sunucu ekibinizin girdiklerini saklar: parseller, anlaşmalar, makineler, işler, üretim, sevkiyatlar, stok, ödemeler ve giderler ile çiftçi ve müşterilerin adları, telefonları, vergi numaraları ve notları. Bir kaydı kimin, ne zaman ve hangi uygulama kurulumundan girdiği de saklanır. Bu kayıtlar, ekip onları silene veya ekip silinene kadar tutulur.',
          'Her üyenin telefonunda çevrimdışı çalışmak için bir kopya bulunur. Fiyatları ve iletişim bilgilerini kimin göreceğine işletme sahibi karar verir.',
        ],
      },
      {
        heading: 'Veriler başka kime ulaşır',
        paragraphs: [
          'Bu sunucuyu işleten, veritabanına ve varsa yedeklere erişebilir. İstek günlüğünde her isteğin zamanı, yolu ve sonucu bulunur; ad, e-posta adresi veya koordinat bulunmaz. IP adresiniz, yinelenen istekleri sınırlamak için bellekte tutulur. Uygulama sunucuyla bağlantısını şifreler.',
          'Harita sağlayıcısı (Apple, Google veya uygulama yayıncısının belirlediği harita hizmeti) baktığınız bölgelere ait istekleri alır. Parsel sorgusu yer adlarını, ada ve parsel numarasını tapu kadastro hizmetine gönderir. Sıfırlama kodları bu sunucunun e-posta hizmetinden geçer.',
          'Uygulama çökme raporlamasıyla yayımlandıysa Google Firebase Crashlytics, cihaz bilgilerini, kurulum kimliğini ve üye kimliğinizi içeren hata raporları alır; adınızı ve koordinatlarınızı almaz. Windrow reklam göstermez.',
        ],
      },
      {
        heading: 'Verilerinizi silme',
        paragraphs: [
          'Hesabınızı uygulamadaki Profil ekranından veya aşağıda bağlantısı bulunan sayfadan silebilirsiniz. Nelerin silindiği ve nelerin kaldığı o sayfada yazar.',
        ],
      },
    ],
  },
  deletion: {
    title: 'Hesabınızı silin',
    sections: [
      {
        heading: 'Neler silinir',
        paragraphs: [
          'Hesabınız, e-posta adresiniz, adınız, telefon numaranız, konumunuz ve acil durum çağrılarınızın koordinatları, daha önce ayrıldığınız ekipler dahil hemen silinir. Bu işlem geri alınamaz. Telefonunuzun henüz göndermediği kayıtlar ekibinize ulaşmaz.',
          'Başka üyesi olmayan bir ekibin sahibiyseniz ekip ve bütün kayıtları da silinir. Başka üyeler varsa önce uygulamada ekibi onlardan birine devredin veya silin.',
        ],
      },
      {
        heading: 'Neler kalır',
        paragraphs: [
          'İşler, yükler, ödemeler ve diğer iş kayıtları ekipte kalır; adınızın yerinde “Eski üye” yazar. Not gibi, bir kayda elle yazılmış metinler değişmez.',
          'Diğer telefonlar bir sonraki eşitlemede bilgilerinizi siler. Sunucu yedekleri varsa, sunucuyu işleten bu yedekleri silene kadar bilgileriniz yedeklerde kalır.',
        ],
      },
    ],
    emailLabel: 'E-posta',
    passwordLabel: 'Şifre',
    submitLabel: 'Hesabımı kalıcı olarak sil',
    errors: {
      validation_failed: 'E-posta adresinizin tamamını ve şifrenizi girin.',
      invalid_credentials: 'E-posta veya şifre yanlış.',
      too_many_requests: 'Çok fazla deneme yapıldı. 15 dakika bekleyip yeniden deneyin.',
      ownership_transfer_required:
        'Ekibinizde başka üyeler olduğu için hiçbir şey silinmedi. Önce uygulamada ekibi onlardan birine devredin veya silin.',
      internal_error: 'Silme işlemi tamamlanmadı. Biraz sonra yeniden deneyin.',
    },
  },
  accountDeleted: {
    title: 'Hesabınız silindi',
    message: 'Telefonunuzda saklanan kayıtları da silmek için uygulamayı kaldırın.',
  },
};

import type * as en from '../en';

export const errors: typeof en.errors = {
  connection: 'Bağlantı yok. Telefon çekince yeniden deneyin.',
  unexpected: 'İşlem yapılamadı. Telefonda boş yer olduğunu kontrol edip yeniden deneyin.',
  crash: {
    title: 'Bu ekran çalışmayı durdurdu',
    message: 'Kaydettiğiniz her şey bu telefonda duruyor.',
    action: 'Başa dön',
  },
  checkFields: 'İşaretli alanları kontrol edin.',
  availableQty: 'İstifteki miktar: {{qty}}.',
  stackEmpty: '{{name}} stoğunda ürün kalmadı.',
  stockRemaining_one: '{{name}} stoğunda yalnızca {{qty}} kaldı.',
  stockRemaining_other: '{{name}} stoğunda yalnızca {{qty}} kaldı.',
  byCode: {
    malformed_request: 'Sunucu isteği anlamadı. Uygulamayı güncelleyin.',
    invalid_token: 'Lütfen yeniden giriş yapın.',
    invalid_credentials: 'E-posta ya da şifre yanlış.',
    permission_denied: 'Bunun için yetkiniz yok. İşletme sahibine danışın.',
    not_a_member: 'Artık bu ekipte değilsiniz.',
    not_found: 'Bu kayıt artık yok.',
    payload_too_large: 'Bu kayıt gönderilemeyecek kadar büyük.',
    validation_failed: 'Bazı değerler geçersiz.',
    already_exists: 'Bu zaten kaydedilmiş.',
    invalid_state: 'Kayıt değiştiği için bu işlem artık yapılamıyor.',
    insufficient_stock: 'Yeterli stok yok.',
    has_linked_records: 'Bu kayda bağlı başka kayıtlar var. Silmek yerine arşivleyin.',
    invalid_geometry: 'Bu sınır kullanılamıyor.',
    parcels_not_touching: 'Bu parsellerin ortak kenarı yok.',
    ownership_transfer_required: 'Önce ekibi başka bir üyeye devredin.',
    too_many_requests: 'Çok fazla deneme yapıldı. 15 dakika sonra yeniden deneyin.',
    internal_error: 'Sunucuda bir sorun oldu. Birazdan yeniden deneyin.',
  },
  byFieldCode: {
    required: 'Bu alan gerekli.',
    invalid_value: 'Bu değer geçersiz.',
    invalid_text: 'Kaydedilemeyen bir karakter var. Yeniden yazın.',
    invalid_email: 'Geçerli bir e-posta adresi girin.',
    invalid_date: 'Geçerli bir tarih seçin.',
    invalid_number: '12,5 gibi bir sayı girin.',
    ambiguous_number: 'Bu sayı iki türlü okunabilir. Ondalık için virgül kullanın, nokta koymayın.',
    too_many_decimals: 'Virgülden sonra daha az basamak kullanın.',
    too_short: 'Çok kısa.',
    too_long: 'Çok uzun.',
    too_large: 'Bu sayı çok büyük.',
    must_be_positive: '0’dan büyük bir sayı girin.',
    must_be_negative: '0’dan küçük bir sayı girin.',
    must_not_be_zero: '0 olamaz.',
    not_found: 'Bu kayıt artık yok. Başkasını seçin.',
    already_exists: 'Bu zaten var.',
    locked: 'Bağlı kayıtlar olduğu için değiştirilemez.',
    in_future: 'İleri bir tarih olamaz.',
  },
  byField: {
    email: {
      already_exists: 'Bu e-posta ile bir hesap var. Giriş yapın.',
    },
    password: {
      too_short: 'En az 8 karakter kullanın.',
    },
    currentPassword: {
      invalid_value: 'Mevcut şifreniz bu değil.',
    },
    code: {
      too_short: 'Kod 8 rakamdan oluşur.',
      too_long: 'Kod 8 rakamdan oluşur.',
      invalid_value: 'Kod yanlış ya da süresi dolmuş. Son gelen kodu girin ya da yeni kod isteyin.',
    },
    emergencyNumber: {
      invalid_value: '112 gibi bir telefon numarası girin.',
    },
    timeZone: {
      invalid_value: 'Telefon bu saat dilimini tanımıyor. Yakın bir şehir seçin.',
    },
    currency: {
      locked: 'Para birimi ilk hesap hareketinden sonra değişmez.',
      invalid_value: 'TRY ya da EUR gibi üç harf girin.',
    },
    inviteCode: {
      too_short: 'Kod 6 harf ve rakamdan oluşur.',
      too_long: 'Kod 6 harf ve rakamdan oluşur.',
      not_found: 'Bu kodla bir ekip yok. İşletme sahibine sorun.',
    },
    end: {
      end_before_start: 'Sezon başlamadan bitemez.',
    },
    geometry: {
      too_few_vertices: 'Parselin en az 3 ayrı köşesi olmalı.',
      too_many_vertices: 'Parselin en çok 5.000 köşesi olabilir.',
      self_intersection: 'Sınır kendini kesiyor.',
      area_too_small: 'Köşeler bir alanı çevrelemiyor.',
      coordinates_out_of_range: 'Köşeler bir tarla için birbirinden çok uzak.',
    },
    parcelIds: {
      farmer_mismatch: 'Parseller aynı çiftçiye ait olmalı.',
    },
    destId: {
      same_as_source: 'Yük, alındığı istife gönderilemez.',
      product_mismatch: 'O istifte başka bir ürün var.',
    },
    productId: {
      product_mismatch: 'Yükleme yerinde başka bir ürün var.',
    },
    unit: {
      product_mismatch:
        'İşin ürünü değişti ve artık başka bir birimle sayılıyor. Bu kaydın hangi işe ait olduğunu yöneticiye sorun.',
    },
    tareKg: {
      tare_not_below_gross: 'Dara, brüt ağırlıktan az olmalı.',
    },
    grossKg: {
      weighing_required: 'Bu yükün fiyatı ton başına. Önce tartın.',
    },
    expectedQty: {
      stock_changed: 'Siz saydıktan sonra stok değişti.',
    },
  },
};

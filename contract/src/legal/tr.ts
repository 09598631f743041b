import { createSection, type LegalTexts } from './legalTexts';

const rules = {
  summary:
    'Kitapları dilediğin kadar eleştir, insanlara saygılı ol. Burada zorbalığa, mobbinge, ırkçılığa, homofobiye ve kadın düşmanlığına yer yok.',
  sections: [
    createSection(
      'Kitabı eleştir, okuru değil',
      'Aynı kitabı sevmek zorunda değiliz. Hakaret, tehdit, alay, zorbalık ve birini topluca hedef almak yasak.',
    ),
    createSection(
      'Nefrete yer yok',
      'Irkçılık, homofobi ve kadın düşmanlığı yasak. Kimseyi kökeni, inancı, cinsiyeti, yönelimi ya da engeli yüzünden aşağılama.',
    ),
    createSection(
      'Genç okurları gözet',
      'Derkenar 15 yaş ve üzeri içindir. Cinsel içerik paylaşma; 18 yaşından küçüklere uygunsuz biçimde yaklaşma.',
    ),
    createSection(
      'Mahremiyete saygı göster',
      'Başkalarının adresini, telefonunu, fotoğrafını ya da özel yazışmalarını izinsiz paylaşma.',
    ),
    createSection(
      'Kendin ol, emeğe saygı duy',
      'Başkası gibi davranma. Spam, sahte puan ve korsan kitap bağlantısı paylaşma. Alıntının kaynağını belirt.',
    ),
    createSection(
      'Kurallar çiğnenirse',
      'Şikâyet et; şikâyet ettiğin kişi kim olduğunu öğrenmez. Üç okurun şikâyet ettiği içerik, bir moderatör karar verene kadar gizlenir.',
      'Moderatörler içeriği gizleyebilir, hesabı süreli ya da süresiz askıya alabilir. Her karara bir kez itiraz edebilirsin.',
    ),
  ],
};

const deletion = {
  summary: 'Silinen bir hesap geri getirilemez.',
  sections: [
    createSection(
      'Hemen',
      'Profilin kaldırılır; oturumların, kulüp üyeliklerin ve etkinlik yanıtların sona erer. Yazdıkların “Silinmiş okur” adıyla görünür.',
      'Tek yöneticisi olduğun kulüp, askıda olmayan en eski yetişkin üyesine geçer; böyle biri yoksa arşivlenir.',
    ),
    createSection(
      '30 gün içinde',
      'Gönderilerin, yorumların, mesajların, rafların, puanların ve fotoğrafların silinir. Oluşturduğun kulüpler, etkinlikler ve oylamalar ile kataloğa katkıların adın olmadan kalır.',
    ),
    createSection(
      'E-posta adresin',
      'Bu sürede aynı adresle giriş yapamazsın. Sonra yeni, boş bir hesap açabilirsin; askıya alınmış bir hesabın adresiyle ise açılamaz.',
    ),
  ],
};

export const turkishLegalTexts: LegalTexts = {
  titles: {
    rules: 'Topluluk Kuralları',
    terms: 'Kullanım Koşulları',
    privacy: 'Gizlilik Bildirimi',
    'child-safety': 'Çocuk Güvenliği',
    contact: 'İletişim',
  },
  rules,
  deletion,
  buildDocuments: ({ name, email, childSafetyEmail, postalAddress }, deletionUrl) => ({
    rules,
    terms: {
      summary: `Derkenar’ı ${name} işletir. Hesap açarak bu koşulları ve Topluluk Kuralları’nı kabul etmiş olursun.`,
      sections: [
        createSection(
          'Hesabın',
          'En az 15 yaşında olmalı ve yaş aralığını doğru belirtmelisin. 18 yaşından küçüksen bu koşulları velinle birlikte oku.',
          'Giriş kodunu kimseyle paylaşma. Hesabının açık olduğu cihazları Ayarlar › Cihazlar’da görebilirsin.',
        ),
        createSection(
          'Paylaştıkların',
          'Yazdıkların ve fotoğrafların senindir; sorumluluğu da sana aittir. Bunları saklamamıza ve seçtiğin kişilere göstermemize izin vermiş olursun.',
          'Hukuka aykırı ya da başkasının hakkını çiğneyen içerik paylaşma. Hizmeti aksatma, başkalarının verilerini toplama.',
        ),
        createSection(
          'Kulüpler ve etkinlikler',
          'Kulüpleri ve etkinlikleri okurlar düzenler. Kulüp yöneticileri üyeleri ve kulüpteki içeriği kaldırabilir. Yüz yüze buluşmaları biz denetlemeyiz.',
          'Görüntülü toplantıları katılanların izni olmadan kaydetme.',
        ),
        createSection(
          'Moderasyon',
          'Başkalarının göreceği metinler, paylaşılmadan önce bir kelime listesiyle otomatik olarak karşılaştırılır. Kurallara aykırı içeriği gizleyebilir, hesabı süreli ya da süresiz askıya alabiliriz.',
          'Kararı ve gerekçesini Ayarlar › Hesap durumu’nda görür, oradan bir kez itiraz edebilirsin. Askıdayken okuyabilir, raflarını düzenleyebilir, verilerini indirebilir ve hesabını silebilirsin.',
        ),
        createSection(
          'Hizmet',
          'Hizmette kesinti, kitap bilgilerinde eksik ya da hata olabilir. Bu koşullar kanundan doğan haklarını sınırlamaz. Güncel hâlleri her zaman bu sayfadadır.',
        ),
        createSection(
          'Ayrılmak istersen',
          `Hesabını dilediğin an Ayarlar’dan ya da şu sayfadan silebilirsin: ${deletionUrl}`,
          `Soruların için: ${email}`,
        ),
      ],
    },
    privacy: {
      summary: `Veri sorumlusu: ${name}. Derkenar’da reklam yoktur; verilerin satılmaz.`,
      sections: [
        createSection(
          'İşlediğimiz veriler',
          'Hesap: e-posta adresin, kullanıcı adın, görünen adın, şehrin, yaş aralığın, ayarların ve eklersen fotoğrafınla tanıtım yazın. Başka bir hesapla giriş yaparsan o sağlayıcıdaki kimliğin.',
          'Yaptıkların: gönderiler, yorumlar, mesajlar, fotoğraflar, raflar, notlar, puanlar, beğeniler, takipler, engellemeler, kulüp üyelikleri, etkinlik yanıtları, oylar, toplantılara katılım, kitap önerileri, şikâyetler ve itirazlar.',
          'Güvenlik: cihazının adı, oturum zamanları ve giriş denemelerini sınırlamak için IP adresin. Konumunu ve rehberini okumayız; fotoğraflardaki konum bilgisini sileriz.',
        ),
        createSection(
          'Neden işliyoruz?',
          'Bu verileri sen uygulamayı kullanırken, elektronik ortamda toplarız. Aramızdaki sözleşme gereği hizmeti sunmak, meşru menfaatimiz gereği kötüye kullanımı önlemek ve hukuki yükümlülüklerimizi yerine getirmek için işleriz.',
        ),
        createSection(
          'Kim neyi görür?',
          'Profilini diğer okurlar görür; e-posta adresini ve yaş aralığını görmez. Hesabın gizliyse gönderilerini ve raflarını yalnızca onayladığın takipçiler görür. Kulüpte paylaştıklarını kulübün üyeleri görür.',
          'Mesajlar sunucumuzda saklanır, uçtan uca şifreli değildir. Moderatörler özel ya da kulüp içi bir içeriği, öncesindeki yazışmayla birlikte, yalnızca şikâyet edilirse görür.',
          'Toplantılardaki ses ve görüntü sunucumuz üzerinden iletilir, kaydedilmez.',
        ),
        createSection(
          'Kimlere aktarılır?',
          'Barındırma ve e-posta sağlayıcılarımıza, hizmetin gerektirdiği kadar; yetkili makamlara, kanun gerektirdiğinde.',
          'Çökme raporlarının açık olduğu sürümlerde Sentry’ye hesap numaran, cihaz bilgilerin, açtığın ekranların adları ve hatanın teknik dökümü gider. Yazdıkların gitmez.',
        ),
        createSection(
          'Ne kadar saklanır?',
          'Verilerin hesabın açık kaldıkça saklanır, hesabını sildikten sonra 30 gün içinde silinir. Oluşturduğun kulüpler, etkinlikler ve oylamalar ile kataloğa katkıların adın olmadan kalır.',
          'Şikâyet edilen içeriğin kopyası karardan 90 gün sonra ya da yazarının hesabıyla birlikte silinir. Askıdayken silinen bir hesaptan, yeniden kaydı önlemek için yalnızca e-posta adresinin anahtarlı özeti kalır.',
        ),
        createSection(
          'Hakların',
          'KVKK’nin 11. maddesi uyarınca verilerinin nasıl işlendiğini ve kimlere aktarıldığını öğrenebilir; düzeltilmesini ya da silinmesini isteyebilir; otomatik işlemeyle aleyhine doğan bir sonuca itiraz edebilir ve zararının giderilmesini talep edebilirsin.',
          `Verilerini Ayarlar › Verilerimi indir ile alabilirsin. Hesabını uygulamadan ya da şu sayfadan silebilirsin: ${deletionUrl}`,
          `Diğer başvuruların için: ${email}`,
        ),
      ],
    },
    'child-safety': {
      summary: `${name}, Derkenar’da çocukların cinsel istismarına ve sömürülmesine hiçbir koşulda izin vermez.`,
      sections: [
        createSection(
          'Yasak olanlar',
          '18 yaşından küçükleri cinselleştiren her içerik; bir çocuğa cinsel amaçla yaklaşmak, ondan görüntü istemek, ona şantaj yapmak ve çocuk ticareti yasaktır.',
        ),
        createSection(
          'Genç okurlar için önlemler',
          '15 yaşından küçükler profil oluşturamaz. 15–17 yaşındaki okurların hesabı gizli başlar ve başkalarına önerilmez.',
          'Takip etmediğin birinin mesajı istek kutusuna düşer; sen kabul edene kadar en fazla üç mesaj gönderebilir, fotoğraf gönderemez.',
          'Yaş, okurun beyanına dayanır ve doğrulanmaz. Uygulamada ebeveyn denetimi yoktur; fotoğraflar otomatik olarak taranmaz.',
        ),
        createSection(
          'Bize haber ver',
          `Gönderide, yorumda, mesajda, profilde, kulüpte ya da toplantıda “Şikâyet et”i kullan. Hesabın olmasa da yazabilirsin: ${childSafetyEmail}`,
          'Bir çocuk tehlikedeyse hemen 112’yi ara. Destek için ALO 183’e, yasa dışı içerik için ihbarweb.org.tr adresine başvurabilirsin. Görüntüleri kopyalama ve kimseye iletme.',
        ),
        createSection(
          'Ne yaparız?',
          'Öğrendiğimiz istismar içeriğini gizler, hesabı süresiz askıya alır ve yetkili makamlara bildiririz.',
        ),
      ],
    },
    contact: {
      summary: `Derkenar’ı ${name} işletir.`,
      sections: [
        createSection(
          'Destek ve başvurular',
          'Soruların, kişisel verilerinle ilgili başvuruların ve içerik kaldırma taleplerin için:',
          email,
        ),
        createSection('Çocuk güvenliği', childSafetyEmail),
        ...(postalAddress ? [createSection('Posta adresi', postalAddress)] : []),
      ],
    },
  }),
};

import type { aboutText as english } from "@/locales/en/about";
import type { TurkishTranslation } from "@/locales/turkishTranslation";

export const aboutText: TurkishTranslation<typeof english> = {
  about: {
    method: {
      title: "Kutular nasıl çalışır?",
      sections: [
        {
          heading: "Beş kutu",
          body: "Bildiğin kelime bir üst kutuya geçer ve daha uzun bekler. Unuttuğun kelime 1. kutuya döner ve aynı çalışmada bir kez daha sorulur.",
        },
        {
          heading: "Her kelimeye göre zamanlama",
          body: "Her cevap bekleme süresini ayarlar. Kolay kelimeler yukarıdaki sürelerden uzun, zor olanlar daha kısa bekler. 5. kutuda süre 120 güne kadar uzar.",
        },
        {
          heading: "Cevap verme",
          body: "Anlamını görmek için karta dokun. Sonra düğmeleri kullan ya da bildiysen sağa, bilemediysen sola kaydır. Üstteki ok son cevabı geri alır.",
        },
        {
          heading: "Öğrenilen ve hatırlama",
          body: "2. kutu ve üstündeki kelimeler öğrenilmiş sayılır. Hatırlama, önceki günlerde başladığın kelimelere o gün verdiğin ilk cevapların ne kadarının doğru olduğudur.",
        },
      ],
    },
    privacy: {
      title: "Hangi veriler gönderilir?",
      sections: [
        {
          heading: "Çalışırken hiçbir şey gönderilmez",
          body: "Kelimelerin, ilerlemen, istatistiklerin ve ayarların bu telefonda kalır. Hesap, reklam ya da kullanım takibi yoktur.",
        },
        {
          heading: "Otomatik doldurma, cümle kontrolü ve sohbet",
          body: "Kelime, cümle ya da mesaj sunucumuza gönderilir, oradan bir yapay zekâ sağlayıcısına iletilir. Sohbette son 10 mesaj, seviyen ve öğrendiğin en fazla 50 kelime de gönderilir. Sunucumuz bu metinlerin hiçbirini saklamaz.",
        },
        {
          heading: "Ses kayıtları",
          body: "Ses kaydın yalnızca Kaydet'e dokunduğunda yüklenir. Kaydı ya da kelimesini uygulamadan silene kadar sunucumuzda durur.",
        },
        {
          heading: "Rastgele bir kimlik",
          body: "Bu isteklerde, uygulamanın kurulumda ürettiği rastgele bir numara bulunur. Sunucu bunu yalnızca günlük sınırları saymak için kullanır.",
        },
        {
          heading: "Yedekler",
          body: "Dışa aktardığın dosya yalnızca senin gönderdiğin yere gider. Telefonunun kendi yedeği de uygulama verilerini içerebilir.",
        },
      ],
    },
    credits: {
      title: "Kaynaklar ve lisanslar",
      sections: [
        {
          heading: "A1–B2 seviyeleri",
          body: "The CEFR-J Wordlist Version 1.5; derleyen Yukio Tono, Tokyo University of Foreign Studies (cefr-j.org). Telif hakkı Tono Laboratory'ye aittir. Kaynak gösterilerek araştırmada ve ticari olarak ücretsiz kullanılabilir.",
        },
        {
          heading: "C1 ve C2 seviyeleri",
          body: "Octanove Vocabulary Profile C1/C2 sürüm 1.0, Octanove Labs; CC BY-SA 4.0 lisanslıdır (creativecommons.org/licenses/by-sa/4.0). C1 ve C2 paketleri bu listeden seçilip genişletilmiştir ve aynı lisansı taşır.",
        },
        {
          heading: "Anlamlar ve örnekler",
          body: "Türkçe anlamları, eş ve zıt anlamlıları ve örnekleri bir yapay zekâ modeli yazdı; ikinci bir model okumasıyla kontrol edildiler. Hata içerebilirler.",
        },
        {
          heading: "Kelime çekimleri",
          body: "wink-lemmatizer (MIT Lisansı). Verileri WordNet'ten gelir; telif hakkı Princeton University'ye aittir (WordNet Lisansı).",
        },
        {
          heading: "Yazı tipi ve simgeler",
          body: "Adobe'den Source Serif 4 (SIL Open Font License 1.1). Android'de Google'dan Material Symbols (Apache License 2.0).",
        },
        {
          heading: "Yazılım",
          body: "Expo, React, React Native ve topluluk kütüphaneleri, TanStack Query, Zustand, Zod, date-fns, i18next, React Hook Form ve Legend List (MIT Lisansı). jsdiff (BSD 3-Clause Lisansı). SQLite (kamu malı).",
        },
      ],
    },
  },
};

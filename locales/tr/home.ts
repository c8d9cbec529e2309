import type { homeText as english } from "@/locales/en/home";
import type { TurkishTranslation } from "@/locales/turkishTranslation";

export const homeText: TurkishTranslation<typeof english> = {
  onboarding: {
    introduction:
      "Bildiğin kelimeler bir üst kutuya geçer ve daha seyrek karşına çıkar. Unuttukların daha erken geri gelir.",
    promise: "Ücretsiz · Hesap yok · İnternetsiz çalışır",
    boxesLabel: "Beş kutu. İçlerindeki kelimeler bugün ve 1, 3, 7, 16 gün sonra geri gelir.",
    start: "Başlayalım",
    restore: "Yedekten geri yükle",
    skip: "Atla",
    continue: "Devam et",
    levelsTitle: "Nereden başlayalım?",
    levelsMessage: "Kelimelerini henüz bilmediğin seviyeleri seç. Sonradan değiştirebilirsin.",
    reminderTitle: "Her gün birkaç dakika",
    reminderMessage: "Günde tek bir hatırlatma al. O gün çalıştıysan hiç gelmez.",
    previewLabel: "BÖYLE GÖRÜNECEK",
    remindMe: "Bana hatırlat",
    notNow: "Şimdilik istemiyorum",
  },
  home: {
    today: "BUGÜN · {{date}}",
    due: "tekrar bekliyor",
    new: "yeni kelime",
    study: "Çalış",
    reviewedToday: "Bugün {{count, number}} tekrar yaptın",
    noActivePack: "Açık paket yok",
    extraPractice: "Ek alıştırma",
    empty: "Bir paket seç ya da kelime ekle.",
    allStarted: "Listendeki bütün kelimelere başladın.",
    done: "Bugünlük tamam",
    nothingDue: "Bugün tekrar yok",
    nextDue: "Sırada: {{when}} {{count, number}} kelime",
    limitIsZero: "Günlük sınırın nedeniyle yeni kelime gelmiyor.",
    changeLimit: "Günlük sınırı değiştir",
    boxes: "KUTULARIN",
    packProgress: "1. kutuyu geçen: {{doneCount}} / {{wordCount}}",
  },
  streak: {
    length: "{{count, number}} günlük seri",
    freezes: "{{count}} koruma",
    freezeTitle: "Seri koruması",
    freezeMessage:
      "Koruma, bir gün ara verdiğinde serini kurtarır. Üst üste çalıştığın her {{dayCount}} gün için bir tane kazanırsın; en fazla {{maxCount}} tane birikir.",
    freezeKept: "Koruma yalnızca tek günlük arayı kapatır; koruman duruyor.",
    freezePending: "Dün çalışmadın. Bugün çalışırsan bir koruma kullanılır ve serin devam eder.",
    lost: "Serin sona erdi. Bugün çalış, yenisini başlat. Rekorun: {{count, number}} gün.",
    day: {
      studied: "çalışıldı",
      frozen: "koruma kullanıldı",
      pending: "henüz çalışılmadı",
      missed: "çalışılmadı",
    },
  },
  packs: {
    title: "Paketler",
    progress: "{{doneCount}} / {{wordCount}} kelime",
    deactivation:
      "Bir paketi kapatırsan o paketten yeni kelime gelmez. Başladığın kelimeler gelmeye devam eder.",
    credit:
      "Kelime seviyeleri: The CEFR-J Wordlist 1.5 (Yukio Tono, Tokyo University of Foreign Studies; kaynak gösterilerek serbestçe kullanılır) ve Octanove Vocabulary Profile C1/C2 1.0 (Octanove Labs; CC BY-SA 4.0).",
  },
};

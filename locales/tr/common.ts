import type { commonText as english } from "@/locales/en/common";
import type { TurkishTranslation } from "@/locales/turkishTranslation";

export const commonText: TurkishTranslation<typeof english> = {
  common: {
    appName: "Beşkutu",
    ok: "Tamam",
    cancel: "Vazgeç",
    done: "Tamam",
    close: "Kapat",
    back: "Geri",
    retry: "Tekrar dene",
    delete: "Sil",
    discard: "Kaydetmeden çık",
    discardTitle: "Değişiklikler silinsin mi?",
    discardMessage: "Henüz kaydedilmediler.",
    addWord: "Kelime ekle",
    choosePack: "Paket seç",
    openSystemSettings: "Sistem ayarlarını aç",
    number: "{{value, number}}",
    percent: "%{{value}}",
    box: "{{box}}. kutu",
    status: {
      new: "Yeni",
      setAside: "Kenarda",
    },
    results: {
      knew: "Bildim",
      forgot: "Bilemedim",
      setAside: "Zaten biliyordum",
    },
    relativeDay: {
      today: "bugün",
      tomorrow: "yarın",
      later: "{{count}} gün sonra",
    },
    dayCount: "{{count, number}} gün",
    wordCount: "{{count, number}} kelime",
    reviewCount: "{{count, number}} tekrar",
    lapseCount: "{{count, number}} kez unutuldu",
  },
  datePatterns: {
    day: "d MMMM",
    fullDate: "d MMMM yyyy",
    shortMonth: "LLL",
    shortWeekday: "EEE",
    weekday: "EEEE",
    weekdayAndDay: "d MMMM EEEE",
  },
  tabs: {
    index: "Bugün",
    words: "Kelimeler",
    chat: "Sohbet",
    stats: "İstatistik",
  },
  levels: {
    A1: "Başlangıç",
    A2: "Temel",
    B1: "Orta",
    B2: "Orta üstü",
    C1: "İleri",
    C2: "Usta",
  },
  partsOfSpeech: {
    noun: "isim",
    verb: "fiil",
    adjective: "sıfat",
    adverb: "zarf",
    preposition: "edat",
    conjunction: "bağlaç",
    phrase: "kalıp",
  },
  speech: {
    listen: "Dinle: {{text}}",
    noEnglishVoice: {
      title: "Sistem ayarlarından İngilizce bir ses yükle",
      message:
        "Ayarlarda metin okuma ya da seslendirilen içerik bölümüne bak, sonra Beşkutu'yu yeniden aç.",
    },
    failed: {
      title: "Ses çalınamadı",
      message: "Tekrar dene. Sorun sürerse sistem ayarlarından İngilizce sesi kontrol et.",
    },
  },
  ai: {
    offline: "İnternet gerekiyor",
    unconfigured: "Bu sürümde çevrim içi özellikler kullanılamıyor",
    rateLimited: "Çok fazla istek var, daha sonra tekrar dene",
  },
  errors: {
    saveTitle: "Kaydedilemedi",
    loadTitle: "Bu ekran yüklenemedi",
    startupTitle: "Kelimelerin açılamadı",
    unexpectedTitle: "Bir sorun çıktı",
    dataKept: "Hiçbir şey silinmedi.\nNeden: {{cause}}",
    storage: {
      diskFull: "Telefonunda yer kalmadı. Biraz yer açıp tekrar dene. Hiçbir şey kaybolmadı.",
      unknown: "Hiçbir şey değişmedi. Lütfen tekrar dene.",
    },
    notSaved: {
      diskFull: "Kaydedilemedi: telefonunda yer kalmadı. Biraz yer açıp tekrar dene.",
      unknown: "Kaydedilemedi. Lütfen tekrar dene.",
    },
    notFoundTitle: "Böyle bir sayfa yok",
    notFoundMessage: "Bağlantı eski ya da hatalı olabilir.",
    goHome: "Bugün sekmesine dön",
  },
};

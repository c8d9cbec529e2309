import type { studyText as english } from "@/locales/en/study";
import type { TurkishTranslation } from "@/locales/turkishTranslation";

export const studyText: TurkishTranslation<typeof english> = {
  study: {
    close: "Çalışmayı bitir",
    progress: "Çalışma ilerlemesi",
    undo: "Son cevabı geri al",
    newWord: "Yeni kelime",
    tapHint: "Anlamını görmek için dokun",
    reveal: "Anlamını göster",
    alreadyKnow: "Zaten biliyorum",
    unchanged: "değişmez",
    againToday: "bugün yine",
    emptyTitle: "Çalışacak kelime yok",
    emptyMessage: "Sıradakileri Bugün sekmesinde görebilirsin.",
  },
  summary: {
    title: "ÇALIŞMA TAMAMLANDI",
    reviewed: "çalışılan",
    correct: "bilinen",
    forgotten: "unutulan",
    dueTomorrow: "Yarın {{count, number}} tekrar",
    setAside: "{{count, number}} kelime kenara ayrıldı",
    freezeUsed: "Koruma serini kurtardı",
    freezeEarned: "Bir koruma kazandın",
    forgottenLabel: "BU ÇALIŞMADA UNUTTUKLARIN",
  },
};

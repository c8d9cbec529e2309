import type { statsText as english } from "@/locales/en/stats";
import type { TurkishTranslation } from "@/locales/turkishTranslation";

export const statsText: TurkishTranslation<typeof english> = {
  stats: {
    learned: "öğrenilen",
    recall: "hatırlama, 7\u00A0gün",
    longestStreak: "en uzun seri",
    frozenDay: "Koruma",
    emptyTitle: "Henüz istatistik yok",
    emptyMessage: "İlk cevabından sonra kutularını ve haftanı burada göreceksin.",
    emptyAction: "Çalışmaya başla",
    distribution: {
      title: "Kutu dağılımı",
      notStarted: "Başlanmayan: {{count, number}}",
      allLevels: "Tümü",
      setAside: "Kenarda",
    },
    week: {
      title: "Son 7 gün",
      today: "Bugün",
      day: "{{knewCount}} bilinen, {{forgotCount}} unutulan",
      more: "Önceki 7 güne göre {{count, number}} tekrar daha fazla",
      fewer: "Önceki 7 güne göre {{count, number}} tekrar daha az",
      same: "Önceki 7 günle aynı",
      empty: "Bugün çalış, ilk çubuğu doldur.",
      reviews: "tekrar",
      recall: "hatırlama",
    },
    forgotten: {
      title: "En çok unutulan",
      practice: "Çalış",
      empty: "Şimdilik unuttuğun kelime yok. Aklında kalmayanlar burada sıralanacak.",
    },
    forecast: {
      title: "Yaklaşanlar",
      due: "{{count, number}} tekrar",
      waiting: "Ayrıca bugün {{count, number}} tekrar bekliyor",
      summary: "Önümüzdeki 7 gün: {{note}}",
    },
    calendar: {
      title: "Son {{count}} hafta",
      studied: "{{count}} gün çalıştın",
      frozen: "{{count}} gün koruma kullanıldı",
      intensity: "Azdan çoğa",
    },
  },
};

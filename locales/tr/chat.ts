import type { chatText as english } from "@/locales/en/chat";
import type { TurkishTranslation } from "@/locales/turkishTranslation";

export const chatText: TurkishTranslation<typeof english> = {
  chat: {
    scenes: {
      cafe: { title: "Kafe", goal: "Bir içecek söyle, biraz sohbet et." },
      travel: { title: "Seyahat", goal: "Bilet, yol tarifi ve otel sor." },
      interview: { title: "İş görüşmesi", goal: "Deneyimini ve hedeflerini anlat." },
      exam: { title: "Konuşma sınavı", goal: "Soruları yanıtla, fikrini söyle." },
    },
    quotaLeft: "{{remainingCount}}/{{limit}} kaldı",
    quotaTitle: "Bugün kalan mesaj",
    quotaHint: "Bir sahne seç, sohbete başla.",
    limitReached: "Günlük sınıra ulaştın, gece yarısı sıfırlanır",
    start: "Başla",
    resume: "Devam et",
    restart: "Baştan başla: {{scene}}",
    restartTitle: "Sohbet baştan başlasın mı?",
    restartMessage: "Bu sohbetin mesajları silinir. Günlük mesaj hakkın değişmez.",
    restartConfirm: "Baştan başla",
    disclosure:
      "Mesajların, seviyen ve öğrendiğin en fazla 50 kelime sunucumuza ve yapay zekâ sağlayıcısına gönderilir.",
    speakers: { user: "Sen: {{text}}", assistant: "Yanıt: {{text}}" },
    typing: "Yanıt yazılıyor",
    suggestions: "Dene:",
    insertWord: "Mesaja ekle: {{english}}",
    placeholder: "İngilizce yaz",
    send: "Gönder",
    sendFailed: "Gönderilemedi, lütfen tekrar dene",
  },
};

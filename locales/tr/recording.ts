import type { recordingText as english } from "@/locales/en/recording";
import type { TurkishTranslation } from "@/locales/turkishTranslation";

export const recordingText: TurkishTranslation<typeof english> = {
  recording: {
    title: "Telaffuz",
    record: "Kayda başla",
    stop: "Kaydı durdur",
    recordHint: "Dokun ve kelimeyi söyle",
    recordAgainHint: "Yeni kayıt için dokun",
    listening: "Kayıt sürüyor…",
    limitHint: "En fazla {{seconds}} saniye",
    elapsed: "{{elapsedSeconds}} / {{seconds}} sn",
    deviceVoice: "Cihazın sesi",
    deviceVoiceHint: "Nasıl söylendiğini dinle",
    ownVoice: "Senin kaydın",
    none: "Henüz kayıt yok",
    unsaved: "Henüz kaydedilmedi",
    savedOn: "Kaydedildi: {{date}}",
    playing: "Çalıyor…",
    compare: "Karşılaştır",
    compareHint: "İkisini art arda dinle",
    save: "Kaydet",
    saveFailed: "Kaydedilemedi. Ses kaydın hâlâ burada.",
    disclosure: "Kaydet'e dokununca ses kaydın sunucumuza yüklenir.",
    delete: "Kaydı sil",
    deleteTitle: "Bu kayıt silinsin mi?",
    deleteMessage: "Hem telefonundan hem sunucumuzdan silinir.",
    discardMessage: "Henüz kaydedilmedi.",
    microphoneErrors: {
      denied: "Beşkutu mikrofona erişemiyor. Sistem ayarlarından izin ver.",
      tooShort: "Çok kısa oldu. Dokun, kelimeyi söyle, sonra yeniden dokun.",
      failed: "Ses kaydı alınamadı, lütfen tekrar dene",
    },
    playbackErrors: {
      notDownloaded: "Bu kayıt henüz telefonunda yok ve indirilemedi.",
      missing: "Bu kayıt artık sunucumuzda yok. Yeni bir kayıt yap.",
      failed: "Kayıt çalınamadı",
    },
  },
};

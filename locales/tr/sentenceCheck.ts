import type { sentenceCheckText as english } from "@/locales/en/sentenceCheck";
import type { TurkishTranslation } from "@/locales/turkishTranslation";

export const sentenceCheckText: TurkishTranslation<typeof english> = {
  sentenceCheck: {
    title: "Cümle kontrolü",
    field: "Cümlen",
    placeholder: "Bu kelimeyle İngilizce bir cümle yaz",
    submit: "Kontrol et",
    failed: "Kontrol edilemedi, lütfen tekrar dene",
    disclosure: "Kelime ve cümlen sunucumuza ve yapay zekâ sağlayıcısına gönderilir.",
    errors: {
      tooShort: "En az {{minLength}} karakter yaz",
      tooLong: "En fazla {{maxLength}} karakter yazabilirsin",
      missingWord: "Cümlende “{{english}}” ya da çekimli bir hâli geçmeli",
    },
    verdicts: { correct: "Doğru", minorIssues: "Küçük hatalar var", incorrect: "Yanlış" },
    original: "SENİN CÜMLEN",
    corrected: "DOĞRUSU",
    earlier: "ÖNCEKİ KONTROLLER",
  },
};

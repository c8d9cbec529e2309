import type { FillRequest, FillResponse } from "@/api/fill";
import { toEnglishKey } from "@/domain/word";

const FILLS: Record<string, FillResponse> = {
  ambiguous: {
    partOfSpeech: "adjective",
    turkish: "belirsiz, birden çok anlama gelen",
    synonyms: ["unclear", "vague", "equivocal"],
    antonyms: ["clear", "unambiguous"],
    example: "His answer was ambiguous, so nobody knew what he meant.",
    exampleTurkish: "Cevabı belirsizdi, bu yüzden ne demek istediğini kimse anlamadı.",
  },
  resilient: {
    partOfSpeech: "adjective",
    turkish: "dayanıklı, çabuk toparlanan",
    synonyms: ["tough", "strong", "adaptable"],
    antonyms: ["fragile", "vulnerable"],
    example: "Children are often more resilient than adults expect.",
    exampleTurkish: "Çocuklar çoğu zaman yetişkinlerin sandığından daha dayanıklıdır.",
  },
  borrow: {
    partOfSpeech: "verb",
    turkish: "ödünç almak",
    synonyms: [],
    antonyms: ["lend"],
    example: "Can I borrow your charger for an hour?",
    exampleTurkish: "Şarj aletini bir saatliğine ödünç alabilir miyim?",
  },
  serendipity: {
    partOfSpeech: "noun",
    turkish: "mutlu tesadüf",
    synonyms: ["luck", "chance"],
    antonyms: ["misfortune"],
    example: "We found this café by pure serendipity.",
    exampleTurkish: "Bu kafeyi tamamen mutlu bir tesadüf eseri bulduk.",
  },
  procrastinate: {
    partOfSpeech: "verb",
    turkish: "ertelemek, ağırdan almak",
    synonyms: ["delay", "stall"],
    antonyms: ["act"],
    example: "I always procrastinate when I have to study for an exam.",
    exampleTurkish: "Sınava çalışmam gerektiğinde hep ertelerim.",
  },
  thrive: {
    partOfSpeech: "verb",
    turkish: "gelişmek, serpilmek",
    synonyms: ["flourish", "prosper"],
    antonyms: ["decline", "struggle"],
    example: "These plants thrive in warm, sunny rooms.",
    exampleTurkish: "Bu bitkiler sıcak ve güneşli odalarda iyi gelişir.",
  },
  reluctantly: {
    partOfSpeech: "adverb",
    turkish: "istemeyerek, gönülsüzce",
    synonyms: ["unwillingly", "hesitantly"],
    antonyms: ["eagerly", "willingly"],
    example: "She reluctantly agreed to work on Saturday.",
    exampleTurkish: "Cumartesi çalışmayı istemeyerek kabul etti.",
  },
  "look after": {
    partOfSpeech: "phrase",
    turkish: "bakmak, ilgilenmek",
    synonyms: ["mind", "tend"],
    antonyms: ["neglect"],
    example: "Could you look after my cat this weekend?",
    exampleTurkish: "Bu hafta sonu kedime bakabilir misin?",
  },
};

/** A word outside the table gets text that identifies itself as a sample. */
export function getCannedFill({ word }: FillRequest): FillResponse {
  const key = toEnglishKey(word);
  const fill = Object.hasOwn(FILLS, key) ? FILLS[key] : undefined;
  return (
    fill ?? {
      partOfSpeech: "noun",
      turkish: `“${word}” için örnek anlam`,
      synonyms: ["sample", "example"],
      antonyms: ["original"],
      example: `I learned the word "${word}" today.`,
      exampleTurkish: `Bugün “${word}” kelimesini öğrendim.`,
    }
  );
}

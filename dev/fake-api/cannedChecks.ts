import type { CheckRequest, CheckResponse } from "@/api/check";
import type { Verdict } from "@/domain/sentenceCheck";

interface Correction {
  pattern: RegExp;
  replacement: string;
  verdict: Verdict;
  explanation: string;
}

/** The first correction whose pattern matches is applied. */
const CORRECTIONS: Correction[] = [
  {
    pattern: /\bborrowed (me|him|us|them)\b/i,
    replacement: "lent $1",
    verdict: "incorrect",
    explanation:
      "“Borrow” ödünç almak, “lend” ödünç vermek demektir. Burada özne ödünç verdiği için “lent” kullanılır.",
  },
  {
    pattern: /\b(I) am agree\b/i,
    replacement: "$1 agree",
    verdict: "incorrect",
    explanation: "“Agree” zaten bir fiildir, bu yüzden önüne “am” gelmez.",
  },
  {
    pattern: /\b(he|she|it) don['’]t\b/i,
    replacement: "$1 doesn't",
    verdict: "incorrect",
    explanation: "Geniş zamanda “he”, “she” ve “it” ile olumsuzluk “doesn't” ile yapılır.",
  },
  {
    pattern: /\b(a) (?=[aei])/i,
    replacement: "$1n ",
    verdict: "minorIssues",
    explanation: "Anlam doğru. Ünlü sesle başlayan kelimelerden önce “a” yerine “an” gelir.",
  },
  {
    pattern: /\bi\b/,
    replacement: "I",
    verdict: "minorIssues",
    explanation: "Anlam doğru. “I” zamiri cümlenin neresinde olursa olsun büyük yazılır.",
  },
  {
    pattern: /[^.!?"”]$/u,
    replacement: "$&.",
    verdict: "minorIssues",
    explanation: "Kelimeyi doğru kullanmışsın. Yalnızca cümlenin sonundaki noktalama eksik.",
  },
];

export function getCannedCheck({ word, sentence }: CheckRequest): CheckResponse {
  const correction = CORRECTIONS.find(({ pattern }) => pattern.test(sentence));
  if (!correction) {
    return {
      verdict: "correct",
      corrected: sentence,
      explanation: `Cümlen doğru. “${word}” kelimesini yerinde ve doğal kullanmışsın.`,
    };
  }
  const { pattern, replacement, verdict, explanation } = correction;
  return { verdict, corrected: sentence.replace(pattern, replacement), explanation };
}

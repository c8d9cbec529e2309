export const sentenceCheckText = {
  sentenceCheck: {
    title: "Sentence check",
    field: "Your sentence",
    placeholder: "Write an English sentence with this word",
    submit: "Check",
    failed: "Couldn't check, please try again",
    disclosure: "Sends the word and your sentence to our server and its AI provider.",
    errors: {
      tooShort: "Write at least {{minLength}} characters",
      tooLong: "Use at most {{maxLength}} characters",
      missingWord: "Use “{{english}}” or one of its forms",
    },
    verdicts: { correct: "Correct", minorIssues: "Minor issues", incorrect: "Incorrect" },
    original: "YOU WROTE",
    corrected: "CORRECTED",
    earlier: "EARLIER CHECKS",
  },
};

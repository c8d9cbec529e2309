export const aboutText = {
  about: {
    method: {
      title: "How the boxes work",
      sections: [
        {
          heading: "Five boxes",
          body: "A word you know moves up one box and waits longer. A word you forget returns to box 1 and comes back once more in the same session.",
        },
        {
          heading: "Timing that fits each word",
          body: "Every answer adjusts the wait. Easy words wait longer than the days above, and hard ones less. In box 5 the wait keeps growing, up to 120 days.",
        },
        {
          heading: "Answering",
          body: "Tap the card to see the meaning. Then use the buttons, or swipe right if you knew it and left if you didn't. The arrow at the top undoes an answer.",
        },
        {
          heading: "Learned and recall",
          body: "A word in box 2 or higher counts as learned. Recall is how often your first answer of the day was right, for words that you started on an earlier day.",
        },
      ],
    },
    privacy: {
      title: "What leaves your phone",
      sections: [
        {
          heading: "Nothing, while you study",
          body: "Your words, progress, statistics and settings stay on this phone. There is no account, advertising or analytics.",
        },
        {
          heading: "AI fill, sentence check and chat",
          body: "They send the word, sentence or message to our server, which passes it to an AI provider. Chat also sends the last 10 messages, your level and up to 50 words that you have learned. Our server stores none of this text.",
        },
        {
          heading: "Recordings",
          body: "A recording is uploaded only when you save it. It stays on our server until you delete it or its word.",
        },
        {
          heading: "A random identifier",
          body: "These requests carry a random number that this installation created. The server uses it only to count daily limits.",
        },
        {
          heading: "Backups",
          body: "An exported file goes only where you send it. Your phone's own backup may also include the app's data.",
        },
      ],
    },
    credits: {
      title: "Credits and licenses",
      sections: [
        {
          heading: "Levels A1 to B2",
          body: "The CEFR-J Wordlist Version 1.5, compiled by Yukio Tono, Tokyo University of Foreign Studies (cefr-j.org). Copyright Tono Laboratory. Free for research and commercial use when cited.",
        },
        {
          heading: "Levels C1 and C2",
          body: "Octanove Vocabulary Profile C1/C2 version 1.0, Octanove Labs, under CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0). The C1 and C2 packs select from it, add to it, and carry the same license.",
        },
        {
          heading: "Meanings and examples",
          body: "An AI model wrote the Turkish meanings, synonyms, antonyms and examples, and a second model pass checked them. They may contain mistakes.",
        },
        {
          heading: "Word forms",
          body: "wink-lemmatizer (MIT License), with data from WordNet, copyright Princeton University (WordNet License).",
        },
        {
          heading: "Type and icons",
          body: "Source Serif 4 by Adobe (SIL Open Font License 1.1). On Android, Material Symbols by Google (Apache License 2.0).",
        },
        {
          heading: "Software",
          body: "Expo, React, React Native and its community libraries, TanStack Query, Zustand, Zod, date-fns, i18next, React Hook Form and Legend List (MIT License). jsdiff (BSD 3-Clause License). SQLite (public domain).",
        },
      ],
    },
  },
};

export const homeText = {
  onboarding: {
    introduction:
      "Words you know move up a box and come back less often. Words you forget come back sooner.",
    promise: "Free · No account · Works offline",
    boxesLabel: "Five boxes. Their words come back today and after 1, 3, 7 and 16 days.",
    start: "Get started",
    restore: "Restore from a backup",
    skip: "Skip",
    continue: "Continue",
    levelsTitle: "Where do you start?",
    levelsMessage: "Pick the levels with words you don't know yet. You can change this later.",
    reminderTitle: "A few minutes every day",
    reminderMessage: "Get one reminder a day, and none once you have studied.",
    previewLabel: "WHAT YOU WILL SEE",
    remindMe: "Remind me",
    notNow: "Not now",
  },
  home: {
    today: "TODAY · {{date}}",
    due: "due for review",
    new_one: "new word",
    new_other: "new words",
    study: "Study",
    reviewedToday_one: "{{count, number}} review done today",
    reviewedToday_other: "{{count, number}} reviews done today",
    noActivePack: "No pack is on",
    extraPractice: "Extra practice",
    empty: "Choose a pack or add a word.",
    allStarted: "You have started every word in your list.",
    done: "Done for today",
    nothingDue: "Nothing is due today",
    nextDue_one: "Next: {{count, number}} word {{when}}",
    nextDue_other: "Next: {{count, number}} words {{when}}",
    limitIsZero: "Your daily limit allows no more new words.",
    changeLimit: "Change the daily limit",
    boxes: "YOUR BOXES",
    packProgress: "{{doneCount}} of {{wordCount}} words out of box 1",
  },
  streak: {
    length_one: "{{count, number}}-day streak",
    length_other: "{{count, number}}-day streak",
    freezes_one: "{{count}} freeze",
    freezes_other: "{{count}} freezes",
    freezeTitle: "Streak freeze",
    freezeMessage:
      "A freeze saves your streak when you miss one day. You earn one for every {{dayCount}} days in a row, and can hold {{maxCount}}.",
    freezeKept: "A freeze covers only one missed day, so yours was kept.",
    freezePending: "You missed yesterday. Study today and a freeze will save your streak.",
    lost_one:
      "Your streak ended. Study today to start a new one. Your record is {{count, number}} day.",
    lost_other:
      "Your streak ended. Study today to start a new one. Your record is {{count, number}} days.",
    day: {
      studied: "studied",
      frozen: "saved by a freeze",
      pending: "not studied yet",
      missed: "not studied",
    },
  },
  packs: {
    title: "Packs",
    progress: "{{doneCount}} / {{wordCount}} words",
    deactivation:
      "Turning a pack off stops its new words only. Words you have started keep coming back.",
    credit:
      "Word levels: The CEFR-J Wordlist 1.5 (Yukio Tono, Tokyo University of Foreign Studies; free to use with citation) and Octanove Vocabulary Profile C1/C2 1.0 (Octanove Labs; CC BY-SA 4.0).",
  },
};

export const studyText = {
  study: {
    close: "End the session",
    progress: "Session progress",
    undo: "Undo last answer",
    newWord: "New word",
    tapHint: "Tap to see the meaning",
    reveal: "Show meaning",
    alreadyKnow: "I already know it",
    againToday: "again today",
    emptyTitle: "Nothing to study right now",
    emptyMessage: "Home shows what comes next.",
  },
  summary: {
    title: "SESSION COMPLETE",
    reviewed: "reviewed",
    correct: "correct",
    forgotten: "forgotten",
    dueTomorrow: "{{count, number}} due tomorrow",
    setAside: "{{count, number}} set aside",
    forgottenLabel: "FORGOTTEN IN THIS SESSION",
  },
};

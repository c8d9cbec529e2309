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
    saveError: {
      diskFull: "Not saved: your phone's storage is full. Free some space and try again.",
      unknown: "That wasn't saved. Please try again.",
    },
  },
  summary: {
    title: "SESSION COMPLETE",
    reviewed: "reviewed",
    correct: "correct",
    forgotten: "forgotten",
    dueTomorrow: "{{count, number}} due tomorrow",
    setAside: "{{count, number}} set aside",
    forgottenLabel: "FORGOTTEN TODAY",
  },
};

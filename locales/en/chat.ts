export const chatText = {
  chat: {
    scenes: {
      cafe: { title: "Café", goal: "Order a drink and make small talk." },
      travel: { title: "Travel", goal: "Ask about tickets, directions and hotels." },
      interview: { title: "Job interview", goal: "Talk about your experience and goals." },
      exam: { title: "Exam speaking", goal: "Answer an examiner and give your opinion." },
    },
    quotaLeft: "{{remainingCount}}/{{limit}} left",
    quotaTitle: "Messages left today",
    quotaHint: "Pick a scene and start talking.",
    limitReached: "Daily limit reached, resets at midnight",
    start: "Start",
    resume: "Resume",
    restart: "Restart: {{scene}}",
    restartTitle: "Restart this conversation?",
    restartMessage: "Its messages are deleted. Your daily limit stays as it is.",
    restartConfirm: "Restart",
    disclosure:
      "Sends your messages, your level and up to 50 learned words to our server and its AI provider.",
    speakers: { user: "You: {{text}}", assistant: "Reply: {{text}}" },
    typing: "Typing a reply",
    suggestions: "Try:",
    insertWord: "Insert {{english}}",
    placeholder: "Write in English",
    send: "Send",
    sendFailed: "Couldn't send, please try again",
  },
};

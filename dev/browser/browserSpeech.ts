import type { Speech } from "@/services/speech";

export const browserSpeech: Speech = {
  stopSpeech: () => speechSynthesis.cancel(),
  speakText(text, rate) {
    speechSynthesis.cancel();
    return new Promise((resolve) => {
      const utterance = Object.assign(new SpeechSynthesisUtterance(text), { lang: "en-US", rate });
      utterance.addEventListener("end", () => resolve("spoken"));
      utterance.addEventListener("error", ({ error }) =>
        resolve(error === "interrupted" || error === "canceled" ? "spoken" : "noEnglishVoice")
      );
      speechSynthesis.speak(utterance);
    });
  },
};

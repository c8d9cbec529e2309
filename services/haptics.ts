import {
  AndroidHaptics,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

import type { AnswerResult } from "@/domain/answer";

export interface Haptics {
  playAnswerFeedback(result: AnswerResult): void;
}

const ANDROID_FEEDBACK: Record<AnswerResult, AndroidHaptics> = {
  knew: AndroidHaptics.Confirm,
  forgot: AndroidHaptics.Reject,
  setAside: AndroidHaptics.Clock_Tick,
};

const IOS_FEEDBACK: Record<AnswerResult, () => Promise<void>> = {
  knew: () => notificationAsync(NotificationFeedbackType.Success),
  forgot: () => notificationAsync(NotificationFeedbackType.Warning),
  setAside: selectionAsync,
};

export const phoneHaptics: Haptics = {
  playAnswerFeedback(result) {
    const feedback =
      Platform.OS === "android" ? playAndroidFeedback(result) : IOS_FEEDBACK[result]();
    // A device that lacks the effect rejects, which must not disturb the answer.
    feedback.catch(() => {});
  },
};

/** `Confirm` and `Reject` need Android 11. */
function playAndroidFeedback(result: AnswerResult): Promise<void> {
  return performAndroidHapticsAsync(ANDROID_FEEDBACK[result]).catch(() =>
    performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
  );
}

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Icon } from "@/components/icon/Icon";
import { ProgressRing } from "@/components/progress-ring/ProgressRing";
import { Touchable } from "@/components/touchable/Touchable";
import { PILL_RADIUS } from "@/constants/spacing";
import { MAX_RECORDING_DURATION_MS } from "@/domain/recording";
import type { AudioCapture } from "@/hooks/useAudioCapture";
import { useColors } from "@/hooks/useColors";

const RING_SIZE = 112;
const BUTTON_SIZE = 88;

type RecordButtonProps = { capture: AudioCapture; hasRecording: boolean; disabled: boolean };

/** Starts and stops a recording. Its ring fills up to the duration limit. */
export function RecordButton({ capture, hasRecording, disabled }: RecordButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { status, elapsedMs, startCapture, stopCapture } = capture;
  const isRecording = status === "recording";
  const idleHint = hasRecording ? "recording.recordAgainHint" : "recording.recordHint";
  return (
    <View style={styles.group}>
      <ProgressRing
        ratio={elapsedMs / MAX_RECORDING_DURATION_MS}
        size={RING_SIZE}
        strokeWidth={5}
        color="danger"
      >
        <Touchable
          label={t(isRecording ? "recording.stop" : "recording.record")}
          disabled={disabled || status === "starting" || status === "stopping"}
          onPress={() => void (isRecording ? stopCapture() : startCapture())}
          style={[styles.button, { backgroundColor: isRecording ? colors.danger : colors.accent }]}
        >
          <Icon name={isRecording ? "stop" : "microphone"} color="onAccent" size={38} />
        </Touchable>
      </ProgressRing>
      <AppText font="semibold" isCentered style={styles.hint}>
        {t(isRecording ? "recording.listening" : idleHint)}
      </AppText>
      <AppText variant="subhead" color="textMuted" isCentered>
        {t(isRecording ? "recording.elapsed" : "recording.limitHint", {
          elapsedSeconds: Math.floor(elapsedMs / 1000),
          seconds: MAX_RECORDING_DURATION_MS / 1000,
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: "center" },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: PILL_RADIUS,
    alignItems: "center",
  },
  hint: { marginTop: 8 },
});

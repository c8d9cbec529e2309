import { useTranslation } from "react-i18next";

import { ListSurface } from "@/components/list-surface/ListSurface";
import type { VoicePlayback } from "@/hooks/useVoicePlayback";

import { VoiceRow } from "./VoiceRow";

type VoiceListProps = {
  playback: VoicePlayback;
  /** Whether and when the learner's recording was saved. Null when there is no recording. */
  recordingStatus: string | null;
  disabled: boolean;
};

/** One voice plays at a time. A tap on the row that is playing ends the sequence. */
export function VoiceList({ playback, recordingStatus, disabled }: VoiceListProps) {
  const { t } = useTranslation();
  const { playingVoice, playVoices, stopPlayback } = playback;
  const isPlaying = playingVoice !== null;
  const isOwnVoiceDisabled = disabled || recordingStatus === null;
  return (
    <ListSurface>
      <VoiceRow
        icon="speaker"
        title={t("recording.deviceVoice")}
        subtitle={t("recording.deviceVoiceHint")}
        isPlaying={playingVoice === "device"}
        disabled={disabled || playingVoice === "own"}
        onPress={isPlaying ? stopPlayback : () => void playVoices(["device"])}
      />
      <VoiceRow
        icon={playingVoice === "own" ? "stop" : "play"}
        title={t("recording.ownVoice")}
        subtitle={recordingStatus ?? t("recording.none")}
        isPlaying={playingVoice === "own"}
        disabled={isOwnVoiceDisabled || playingVoice === "device"}
        onPress={isPlaying ? stopPlayback : () => void playVoices(["own"])}
      />
      <VoiceRow
        icon="compare"
        title={t("recording.compare")}
        subtitle={t("recording.compareHint")}
        disabled={isOwnVoiceDisabled || isPlaying}
        onPress={() => void playVoices(["device", "own"])}
      />
    </ListSurface>
  );
}

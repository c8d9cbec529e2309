import { useTranslation } from "react-i18next";

import { Notice } from "@/components/notice/Notice";
import { useServices } from "@/contexts/ServicesContext";
import type { AudioCapture } from "@/hooks/useAudioCapture";
import type { VoicePlayback } from "@/hooks/useVoicePlayback";

type AudioNoticeProps = { capture: AudioCapture; playback: VoicePlayback };

/** Says why recording or playing failed. Otherwise renders nothing. */
export function AudioNotice({ capture, playback }: AudioNoticeProps) {
  const { t } = useTranslation();
  const services = useServices();
  if (playback.error === "rateLimited") {
    return <Notice icon="clock" message={t("ai.rateLimited")} />;
  }
  if (playback.error) {
    const retry = { label: t("common.retry"), onPress: () => void playback.playVoices(["own"]) };
    return (
      <Notice
        tone="danger"
        message={t(`recording.playbackErrors.${playback.error}`)}
        action={playback.error === "missing" ? undefined : retry}
      />
    );
  }
  if (capture.error) {
    const openSettings = {
      label: t("common.openSystemSettings"),
      onPress: () => void services.openSystemSettings(),
    };
    return (
      <Notice
        tone="danger"
        message={t(`recording.microphoneErrors.${capture.error}`)}
        action={capture.error === "denied" ? openSettings : undefined}
      />
    );
  }
  return null;
}

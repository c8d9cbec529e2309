import { useTranslation } from "react-i18next";

import { IconButton, type IconButtonProps } from "@/components/icon-button/IconButton";
import { useSpeech } from "@/hooks/useSpeech";

type SpeakerButtonProps = Pick<IconButtonProps, "background" | "size" | "style"> & { text: string };

export function SpeakerButton({ text, background, ...buttonProps }: SpeakerButtonProps) {
  const { t } = useTranslation();
  const { speakText, isSpeaking } = useSpeech();
  return (
    <IconButton
      icon="speaker"
      label={t("speech.listen", { text })}
      disabled={text === ""}
      color={isSpeaking ? "onAccent" : "accent"}
      background={isSpeaking ? "accent" : background}
      onPress={() => void speakText(text)}
      {...buttonProps}
    />
  );
}

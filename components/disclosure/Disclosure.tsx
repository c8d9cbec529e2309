import { AppText } from "@/components/app-text/AppText";

/** Says what a network feature sends from the device. */
export function Disclosure({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textMuted" isCentered>
      {text}
    </AppText>
  );
}

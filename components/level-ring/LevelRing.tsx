import { AppText } from "@/components/app-text/AppText";
import { ProgressRing } from "@/components/progress-ring/ProgressRing";
import { COMPACT_FONT_SCALE } from "@/constants/typography";
import type { Level } from "@/domain/word";

export function LevelRing({ level, ratio }: { level: Level; ratio: number }) {
  return (
    <ProgressRing ratio={ratio} size={48} strokeWidth={4}>
      <AppText variant="subhead" font="semibold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {level}
      </AppText>
    </ProgressRing>
  );
}

import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Divider } from "@/components/divider/Divider";
import { HighlightedText } from "@/components/highlighted-text/HighlightedText";
import { Pill, type PillProps } from "@/components/pill/Pill";
import { SectionLabel } from "@/components/section-label/SectionLabel";
import { SpeakerButton } from "@/components/speaker-button/SpeakerButton";
import { Surface } from "@/components/surface/Surface";
import { findSentenceChanges } from "@/domain/sentenceChanges";
import type { SentenceCheck, Verdict } from "@/domain/sentenceCheck";
import { useColors } from "@/hooks/useColors";
import { useFormat } from "@/hooks/useFormat";

const VERDICT_PILLS: Record<Verdict, Omit<PillProps, "text">> = {
  correct: { icon: "check", color: "success", background: "successSoft" },
  minorIssues: { icon: "pencil", color: "accent", background: "canvas" },
  incorrect: { icon: "close", color: "danger", background: "dangerSoft" },
};

type CheckCardProps = Pick<ViewProps, "onLayout"> & { check: SentenceCheck };

export function CheckCard({ check, onLayout }: CheckCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatInstant } = useFormat();
  const { removedRanges, addedRanges } = findSentenceChanges(check);
  const isChanged = check.corrected !== check.sentence;
  return (
    <Surface onLayout={onLayout}>
      <View style={styles.titleRow}>
        <Pill
          text={t(`sentenceCheck.verdicts.${check.verdict}`)}
          font="semibold"
          {...VERDICT_PILLS[check.verdict]}
        />
        <AppText variant="caption" color="textMuted">
          {formatInstant(check.at, "day")}
        </AppText>
      </View>
      {isChanged && (
        <View style={styles.section}>
          <SectionLabel>{t("sentenceCheck.original")}</SectionLabel>
          <HighlightedText
            text={check.sentence}
            color="textMuted"
            ranges={removedRanges}
            highlightStyle={{ color: colors.danger, textDecorationLine: "line-through" }}
          />
        </View>
      )}
      <View style={styles.row}>
        <View style={[styles.section, styles.fill]}>
          <SectionLabel>
            {t(isChanged ? "sentenceCheck.corrected" : "sentenceCheck.original")}
          </SectionLabel>
          <HighlightedText
            text={check.corrected}
            ranges={addedRanges}
            highlightStyle={{ color: colors.success, backgroundColor: colors.successSoft }}
          />
        </View>
        <SpeakerButton text={check.corrected} background="canvas" />
      </View>
      <Divider />
      <AppText accessibilityLanguage="tr">{check.explanation}</AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
  row: { flexDirection: "row", gap: 8 },
  section: { gap: 4 },
  fill: { flex: 1 },
});

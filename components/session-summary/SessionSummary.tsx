import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Figure } from "@/components/figure/Figure";
import { ListRow } from "@/components/list-row/ListRow";
import { ListSurface } from "@/components/list-surface/ListSurface";
import { Pill } from "@/components/pill/Pill";
import { ProgressRing } from "@/components/progress-ring/ProgressRing";
import { ScrollContent } from "@/components/scroll-content/ScrollContent";
import { SectionLabel } from "@/components/section-label/SectionLabel";
import { Section } from "@/components/section/Section";
import { SpeakerButton } from "@/components/speaker-button/SpeakerButton";
import { Surface } from "@/components/surface/Surface";
import type { SessionTotals } from "@/domain/session";
import { useFormat } from "@/hooks/useFormat";
import { useSessionOutlook } from "@/hooks/useSessionOutlook";

export function SessionSummary({ summary }: { summary: SessionTotals }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  const { data: outlook } = useSessionOutlook();
  const { reviewedCount, correctCount, setAsideCount, forgottenWords } = summary;
  const correctRatio = reviewedCount === 0 ? null : correctCount / reviewedCount;
  return (
    <ScrollContent>
      <Surface style={styles.card}>
        <SectionLabel isCentered>{t("summary.title")}</SectionLabel>
        <ProgressRing ratio={correctRatio ?? 0} size={132} strokeWidth={10} color="success">
          <AppText variant="largeTitle" maxFontSizeMultiplier={1}>
            {formatPercent(correctRatio)}
          </AppText>
        </ProgressRing>
        <View style={styles.figures}>
          <Figure value={formatNumber(reviewedCount)} caption={t("summary.reviewed")} isCentered />
          <Figure value={formatNumber(correctCount)} caption={t("summary.correct")} isCentered />
          <Figure
            value={formatNumber(forgottenWords.length)}
            caption={t("summary.forgotten")}
            isCentered
          />
        </View>
        <View style={styles.pills}>
          {outlook && (
            <>
              <Pill
                icon="flame"
                iconColor="accent"
                text={t("streak.length", { count: outlook.streakLength })}
              />
              <Pill text={t("summary.dueTomorrow", { count: outlook.dueTomorrowCount })} />
            </>
          )}
          {summary.hasUsedFreeze && (
            <Pill icon="freeze" color="freeze" text={t("summary.freezeUsed")} />
          )}
          {summary.hasEarnedFreeze && (
            <Pill icon="freeze" color="freeze" text={t("summary.freezeEarned")} />
          )}
          {setAsideCount > 0 && <Pill text={t("summary.setAside", { count: setAsideCount })} />}
        </View>
      </Surface>
      {forgottenWords.length > 0 && (
        <Section label={t("summary.forgottenLabel")}>
          <ListSurface>
            {forgottenWords.map((word) => (
              <ListRow
                key={word.id}
                title={word.english}
                titleFont="semibold"
                subtitle={word.turkish}
                trailing={<SpeakerButton text={word.english} style={styles.speaker} />}
              />
            ))}
          </ListSurface>
        </Section>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", marginTop: 8 },
  figures: { flexDirection: "row", alignSelf: "stretch" },
  // The minimum height keeps the layout still while the outlook loads.
  pills: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 6,
    minHeight: 33,
    alignSelf: "stretch",
  },
  speaker: { marginRight: -10 },
});

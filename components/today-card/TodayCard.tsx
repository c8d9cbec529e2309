import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Button } from "@/components/button/Button";
import { Figure } from "@/components/figure/Figure";
import { SectionLabel } from "@/components/section-label/SectionLabel";
import { Surface } from "@/components/surface/Surface";
import type { HomeOverview } from "@/database/overview";
import { useColors } from "@/hooks/useColors";
import { useFormat } from "@/hooks/useFormat";
import { useLayout } from "@/hooks/useLayout";

import { DoneMessage } from "./DoneMessage";

export function TodayCard({ overview }: { overview: HomeOverview }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { isNarrow } = useLayout();
  const { formatDate, formatNumber, toUpperCase } = useFormat();
  const { today, dueCount, newCount, nextDue, hasWordSource, hasNewWords } = overview;
  const hasCards = dueCount + newCount > 0;
  const isEmpty = !hasCards && !nextDue;
  const figureProps = {
    valueVariant: dueCount < 1000 ? "display" : "largeTitle",
    captionVariant: isNarrow ? "caption" : "subhead",
  } as const;
  return (
    <Surface>
      <SectionLabel>
        {t("home.today", { date: toUpperCase(formatDate(today, "weekdayAndDay")) })}
      </SectionLabel>
      {hasCards || !hasWordSource ? (
        <View style={styles.figures}>
          <Figure value={formatNumber(dueCount)} caption={t("home.due")} {...figureProps} />
          <View style={[styles.separator, { backgroundColor: colors.border }]} />
          <Figure
            value={formatNumber(newCount)}
            caption={t("home.new", { count: newCount })}
            {...figureProps}
          />
        </View>
      ) : (
        <DoneMessage overview={overview} />
      )}

      {hasCards && <Button label={t("home.study")} onPress={() => router.navigate("/study")} />}
      {hasCards && overview.todayActivity.studied && (
        <AppText variant="subhead" color="textMuted" isCentered style={styles.note}>
          {t("home.reviewedToday", { count: overview.todayActivity.reviews })}
        </AppText>
      )}
      {!hasCards && nextDue && (
        <Button
          variant={overview.todayActivity.studied ? "secondary" : "primary"}
          label={t("home.extraPractice")}
          onPress={() => router.navigate("/study?mode=soonestDue")}
        />
      )}
      {isEmpty && hasNewWords && (
        <Button label={t("home.changeLimit")} onPress={() => router.navigate("/settings")} />
      )}

      {!hasNewWords && (
        <View style={styles.sources}>
          <AppText
            variant={isEmpty ? "body" : "subhead"}
            color={hasWordSource ? "textMuted" : "text"}
            isCentered
          >
            {hasWordSource ? t("home.allStarted") : t("home.empty")}
          </AppText>
          <View style={isEmpty ? styles.stackedActions : styles.inlineActions}>
            <Button
              variant={isEmpty ? "primary" : "text"}
              label={t("common.choosePack")}
              onPress={() => router.navigate("/packs")}
            />
            <Button
              variant="text"
              label={t("common.addWord")}
              onPress={() => router.navigate("/word/new")}
            />
          </View>
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", gap: 14, marginTop: -6 },
  separator: { width: 1, marginTop: 6, marginBottom: 2 },
  note: { marginVertical: -4 },
  sources: { marginBottom: -10 },
  stackedActions: { marginTop: 12 },
  inlineActions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
});

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { BoxIndicator } from "@/components/box-indicator/BoxIndicator";
import { Icon } from "@/components/icon/Icon";
import { ListSurface } from "@/components/list-surface/ListSurface";
import { QueryView } from "@/components/query-view/QueryView";
import { Touchable } from "@/components/touchable/Touchable";
import { countDaysBetween } from "@/domain/localDate";
import type { Progress } from "@/domain/progress";
import { WEEK_DAY_COUNT } from "@/domain/stats";
import { getWordStatus } from "@/domain/wordCounts";
import { useReviewHistory } from "@/hooks/useCard";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useToday";

import { ResultMark, ReviewHistory } from "./ReviewHistory";

const PREVIEW_MARK_COUNT = 6;

export function WordProgress({ progress }: { progress: Progress }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay, formatStatus } = useFormat();
  const today = useToday();
  const historyQuery = useReviewHistory(progress.wordId);
  const logs = historyQuery.data ?? [];
  const [isExpanded, setIsExpanded] = useState(false);

  function describeSchedule(): string {
    if (progress.state !== "learning") {
      return t(`word.schedule.${progress.state}`);
    }
    const when = formatRelativeDay(progress.dueAt, today);
    const dayCount = countDaysBetween(today, progress.dueAt);
    if (dayCount <= 1) {
      return t("word.schedule.soon", { when });
    }
    const date = formatDate(progress.dueAt, dayCount < WEEK_DAY_COUNT ? "weekday" : "day");
    return t("word.schedule.later", { date, when });
  }

  const countsText = [
    t("common.reviewCount", { count: progress.reviews }),
    t("common.lapseCount", { count: progress.lapses }),
  ].join(" · ");

  return (
    <ListSurface>
      <View style={styles.row}>
        <View style={styles.group}>
          {progress.state === "learning" && <BoxIndicator box={progress.box} />}
          <AppText font="semibold">{formatStatus(getWordStatus(progress))}</AppText>
        </View>
        <AppText variant="subhead" color="textMuted" style={styles.detail}>
          {describeSchedule()}
        </AppText>
      </View>
      {(progress.reviews > 0 || logs.length > 0) && (
        <Touchable
          label={`${t("word.history")}: ${countsText}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.row}
        >
          <AppText variant="subhead" color="textMuted" style={styles.detail}>
            {countsText}
          </AppText>
          <View style={styles.marks}>
            {logs
              .slice(0, PREVIEW_MARK_COUNT)
              .reverse()
              .map((log) => (
                <ResultMark key={log.id} result={log.result} />
              ))}
            <Icon name={isExpanded ? "chevronUp" : "chevronDown"} size={18} />
          </View>
        </Touchable>
      )}
      {isExpanded && (
        <QueryView query={historyQuery}>{(entries) => <ReviewHistory logs={entries} />}</QueryView>
      )}
    </ListSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: 8,
    rowGap: 4,
    minHeight: 52,
    paddingVertical: 10,
  },
  group: { flexDirection: "row", alignItems: "center", gap: 10 },
  detail: { maxWidth: "100%" },
  marks: { flexDirection: "row", alignItems: "center", gap: 4 },
});

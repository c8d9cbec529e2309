import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Icon, type IconName } from "@/components/icon/Icon";
import type { ColorName } from "@/constants/colors";
import type { AnswerResult, ReviewLog } from "@/domain/answer";
import { HISTORY_ENTRY_COUNT } from "@/hooks/useCard";
import { useColors } from "@/hooks/useColors";
import { useFormat } from "@/hooks/useFormat";

const MARKS: Record<AnswerResult, { icon: IconName; color: ColorName }> = {
  knew: { icon: "check", color: "success" },
  forgot: { icon: "close", color: "danger" },
  setAside: { icon: "remove", color: "textMuted" },
};

export function ReviewHistory({ logs }: { logs: ReviewLog[] }) {
  const { t } = useTranslation();
  const { formatDate, formatStatus } = useFormat();
  return (
    <View style={styles.history}>
      {logs.map(({ id, localDate, result, boxAfter }) => {
        const date = formatDate(localDate, "fullDate");
        const status = formatStatus(result === "setAside" ? result : boxAfter);
        return (
          <View
            key={id}
            accessible
            aria-label={`${date}, ${t(`common.results.${result}`)}, ${status}`}
            style={styles.entry}
          >
            <ResultMark result={result} />
            <AppText variant="subhead" style={styles.date}>
              {date}
            </AppText>
            <AppText variant="subhead" color="textMuted">
              {status}
            </AppText>
          </View>
        );
      })}
      {logs.length === HISTORY_ENTRY_COUNT && (
        <AppText variant="caption" color="textMuted">
          {t("word.historyLimit", { count: logs.length })}
        </AppText>
      )}
    </View>
  );
}

export function ResultMark({ result }: { result: AnswerResult }) {
  const colors = useColors();
  const { icon, color } = MARKS[result];
  return (
    <View style={[styles.mark, { backgroundColor: colors[color] }]}>
      <Icon name={icon} color="onAccent" size={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  history: { gap: 8, paddingVertical: 14 },
  entry: { flexDirection: "row", alignItems: "center", gap: 10 },
  date: { flex: 1 },
  mark: { width: 17, height: 17, borderRadius: 9, alignItems: "center", justifyContent: "center" },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/app-text/AppText";
import { Icon } from "@/components/icon/Icon";
import { Legend, Swatch } from "@/components/legend/Legend";
import { StatsCard } from "@/components/stats-card/StatsCard";
import type { DayActivity } from "@/domain/dayActivity";
import { CALENDAR_WEEK_COUNT, WEEK_DAY_COUNT } from "@/domain/stats";
import { useColors } from "@/hooks/useColors";
import { useFormat } from "@/hooks/useFormat";
import { useLayout } from "@/hooks/useLayout";

import { createCalendarLayout, INTENSITY_OPACITIES } from "./calendarLayout";

const WEEKDAY_LABEL_WIDTH = 30;
const MONTH_LABEL_HEIGHT = 20;
const LABELLED_WEEKDAY_INDEXES = [0, 2, 4, 6];

/** `days` starts on a Monday and ends with today. Each column is a week. */
export function CalendarCard({ days }: { days: DayActivity[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormat();
  const width = useLayout().cardContentWidth - WEEKDAY_LABEL_WIDTH;
  const cellSize = width / CALENDAR_WEEK_COUNT;
  const layout = createCalendarLayout(days, cellSize);

  const title = t("stats.calendar.title", { count: CALENDAR_WEEK_COUNT });
  const note = t("stats.calendar.studied", { count: days.filter((day) => day.studied).length });
  const frozenText = t("stats.calendar.frozen", {
    count: days.filter((day) => day.freezeUsed).length,
  });
  const labelProps = { variant: "small", color: "textMuted", allowFontScaling: false } as const;

  return (
    <StatsCard title={title} note={note}>
      <View
        accessible
        role="img"
        aria-label={[title, note, frozenText].join(". ")}
        style={styles.grid}
      >
        {layout.monthStarts.map(({ date, x }) => (
          <AppText
            key={date}
            style={[styles.label, { top: 0, left: WEEKDAY_LABEL_WIDTH + x }]}
            {...labelProps}
          >
            {formatDate(date, "shortMonth")}
          </AppText>
        ))}
        {days.map(
          ({ date }, index) =>
            LABELLED_WEEKDAY_INDEXES.includes(index) && (
              <AppText
                key={date}
                style={[
                  styles.label,
                  { left: 0, top: MONTH_LABEL_HEIGHT + index * cellSize, lineHeight: cellSize },
                ]}
                {...labelProps}
              >
                {formatDate(date, "shortWeekday")}
              </AppText>
            )
        )}
        <Svg width={width} height={cellSize * WEEK_DAY_COUNT}>
          <Path d={layout.idlePath} fill={colors.inset} />
          {layout.studiedPaths.map(({ path, opacity }) => (
            <Path key={opacity} d={path} fill={colors.success} opacity={opacity} />
          ))}
          <Path
            d={layout.frozenPath}
            stroke={colors.freeze}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
          <Path d={layout.todayPath} fill="none" stroke={colors.text} strokeWidth={1.5} />
        </Svg>
      </View>
      <Legend
        items={[
          {
            label: t("stats.calendar.intensity"),
            marker: INTENSITY_OPACITIES.map((opacity) => (
              <Swatch key={opacity} color={colors.success} opacity={opacity} />
            )),
          },
          { label: t("stats.frozenDay"), marker: <Icon name="freeze" color="freeze" size={14} /> },
        ]}
      />
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  grid: { paddingLeft: WEEKDAY_LABEL_WIDTH, paddingTop: MONTH_LABEL_HEIGHT },
  label: { position: "absolute" },
});

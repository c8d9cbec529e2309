import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { tr } from "date-fns/locale/tr";
import { useTranslation } from "react-i18next";

import { countDaysBetween, type LocalDate, parseLocalDate, toLocalDate } from "@/domain/localDate";
import type { WordStatus } from "@/domain/wordCounts";
import type { en } from "@/locales/en";

type DatePattern = keyof typeof en.datePatterns;

export function useFormat() {
  const { t, i18n } = useTranslation();
  const isTurkish = i18n.language === "tr";

  function formatDate(date: LocalDate, pattern: DatePattern) {
    return format(parseLocalDate(date), t(`datePatterns.${pattern}`), {
      locale: isTurkish ? tr : enUS,
    });
  }

  return {
    formatDate,

    /** Formats the local date of an ISO 8601 `instant`. */
    formatInstant: (instant: string, pattern: DatePattern) =>
      formatDate(toLocalDate(new Date(instant)), pattern),

    /** Returns "today", "tomorrow" or "in 3 days". A past `date` counts as today. */
    formatRelativeDay: (date: LocalDate, today: LocalDate) => {
      const count = countDaysBetween(today, date);
      if (count <= 0) {
        return t("common.relativeDay.today");
      }
      return count === 1
        ? t("common.relativeDay.tomorrow")
        : t("common.relativeDay.later", { count });
    },

    formatNumber: (value: number) => t("common.number", { value }),

    formatPercent: (ratio: number | null) =>
      ratio === null ? "–" : t("common.percent", { value: Math.round(ratio * 100) }),

    formatStatus: (status: WordStatus) =>
      typeof status === "number" ? t("common.box", { box: status }) : t(`common.status.${status}`),

    /** Maps the Turkish "i" explicitly, because Hermes leaves locale rules to the platform. */
    toUpperCase: (text: string) => (isTurkish ? text.replaceAll("i", "İ") : text).toUpperCase(),
  };
}

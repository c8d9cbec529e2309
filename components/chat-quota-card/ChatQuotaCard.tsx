import { useTranslation } from "react-i18next";

import { AppText } from "@/components/app-text/AppText";
import { ListRow } from "@/components/list-row/ListRow";
import { ListSurface } from "@/components/list-surface/ListSurface";
import { ProgressRing } from "@/components/progress-ring/ProgressRing";
import { DAILY_CHAT_LIMIT } from "@/domain/chat";
import { useRemainingMessageCount } from "@/hooks/useRemainingMessageCount";

export function ChatQuotaCard() {
  const { t } = useTranslation();
  const remainingCount = useRemainingMessageCount();
  return (
    <ListSurface>
      <ListRow
        leading={
          <ProgressRing ratio={remainingCount / DAILY_CHAT_LIMIT} size={62} strokeWidth={5}>
            <AppText variant="subhead" font="semibold" allowFontScaling={false}>
              {`${remainingCount}/${DAILY_CHAT_LIMIT}`}
            </AppText>
          </ProgressRing>
        }
        title={t("chat.quotaTitle")}
        titleFont="semibold"
        subtitle={t(remainingCount === 0 ? "chat.limitReached" : "chat.quotaHint")}
      />
    </ListSurface>
  );
}

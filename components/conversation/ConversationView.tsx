import { useTranslation } from "react-i18next";

import { Header } from "@/components/header/Header";
import { Pill } from "@/components/pill/Pill";
import { QueryView } from "@/components/query-view/QueryView";
import { Screen } from "@/components/screen/Screen";
import { COMPACT_FONT_SCALE } from "@/constants/typography";
import { DAILY_CHAT_LIMIT, type Scene } from "@/domain/chat";
import { useConversation } from "@/hooks/useConversation";
import { useLayout } from "@/hooks/useLayout";
import { useRemainingMessageCount } from "@/hooks/useRemainingMessageCount";

import { Composer } from "./Composer";
import { MessageList } from "./MessageList";

export function ConversationView({ scene }: { scene: Scene }) {
  const { t } = useTranslation();
  const conversationQuery = useConversation(scene);
  const remainingCount = useRemainingMessageCount();
  const quota = t("chat.quotaLeft", { remainingCount, limit: DAILY_CHAT_LIMIT });
  const { isNarrow, fontScale } = useLayout();
  const hasRoomForPill = !isNarrow && fontScale <= COMPACT_FONT_SCALE;
  return (
    <Screen
      header={
        <Header
          title={t(`chat.scenes.${scene}.title`)}
          note={hasRoomForPill ? undefined : quota}
          trailing={hasRoomForPill && <Pill text={quota} background="surface" />}
        />
      }
      footer={
        conversationQuery.isSuccess && (
          <Composer scene={scene} conversation={conversationQuery.data} />
        )
      }
    >
      <QueryView query={conversationQuery}>
        {(conversation) => <MessageList scene={scene} conversation={conversation} />}
      </QueryView>
    </Screen>
  );
}

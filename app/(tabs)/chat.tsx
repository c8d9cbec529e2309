import { useTranslation } from "react-i18next";

import { AiNotice } from "@/components/ai-notice/AiNotice";
import { ChatQuotaCard } from "@/components/chat-quota-card/ChatQuotaCard";
import { Disclosure } from "@/components/disclosure/Disclosure";
import { QueryView } from "@/components/query-view/QueryView";
import { SceneCard } from "@/components/scene-card/SceneCard";
import { ScrollContent } from "@/components/scroll-content/ScrollContent";
import { SCENES } from "@/domain/chat";
import { useStartedScenes } from "@/hooks/useScenes";

export default function ChatScreen() {
  const { t } = useTranslation();
  return (
    <QueryView query={useStartedScenes()}>
      {(startedScenes) => (
        <ScrollContent>
          <AiNotice />
          <ChatQuotaCard />
          {SCENES.map((scene) => (
            <SceneCard key={scene} scene={scene} isStarted={startedScenes.includes(scene)} />
          ))}
          <Disclosure text={t("chat.disclosure")} />
        </ScrollContent>
      )}
    </QueryView>
  );
}

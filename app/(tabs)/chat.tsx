import { AiNotice } from "@/components/ai-notice/AiNotice";
import { ScrollContent } from "@/components/scroll-content/ScrollContent";

export default function ChatScreen() {
  return (
    <ScrollContent>
      <AiNotice />
    </ScrollContent>
  );
}

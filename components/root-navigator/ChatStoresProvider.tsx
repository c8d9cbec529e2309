import { type ReactNode, useState } from "react";

import { ChatStoresContext } from "@/contexts/ChatStoresContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useServices } from "@/contexts/ServicesContext";
import { SCENES } from "@/domain/chat";
import { createChatStore } from "@/stores/chatStore";

/** Sits above the navigator, so that a draft or a pending reply survives leaving its screen. */
export function ChatStoresProvider({ children }: { children: ReactNode }) {
  const runtime = useRuntime();
  const services = useServices();
  const [stores] = useState(
    () => new Map(SCENES.map((scene) => [scene, createChatStore(scene, runtime, services)]))
  );
  return <ChatStoresContext value={stores}>{children}</ChatStoresContext>;
}

import { createContext, use } from "react";

import type { Scene } from "@/domain/chat";
import type { ChatStore } from "@/stores/chatStore";

export const ChatStoresContext = createContext<Map<Scene, ChatStore> | null>(null);

export function useChatStore(scene: Scene): ChatStore {
  const store = use(ChatStoresContext)?.get(scene);
  if (!store) {
    throw new Error("useChatStore requires a ChatStoresContext provider");
  }
  return store;
}

import { AccessibilityInfo } from "react-native";
import { useStore } from "zustand";

import { useChatStore } from "@/contexts/ChatStoresContext";
import { getConversation } from "@/database/conversation";
import { MAX_CHAT_TEXT_LENGTH, type Scene } from "@/domain/chat";
import type { Conversation } from "@/domain/conversation";
import { CONVERSATION_QUERY_KEY } from "@/stores/chatStore";

import { useAiAvailability } from "./useAiAvailability";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useRemainingMessageCount } from "./useRemainingMessageCount";

export function useConversation(scene: Scene) {
  return useDatabaseQuery([CONVERSATION_QUERY_KEY, scene], (connection) =>
    getConversation(connection, scene)
  );
}

/** Returns the stored messages, followed by the one that waits for its reply. */
export function useVisibleMessages(scene: Scene, { messages }: Conversation) {
  const pendingMessage = useStore(useChatStore(scene), (state) => state.pendingMessage);
  return pendingMessage && !messages.some((message) => message.id === pendingMessage.id)
    ? { messages: [...messages, pendingMessage], isAwaitingReply: true }
    : { messages, isAwaitingReply: false };
}

export function useComposer(scene: Scene, conversation: Conversation) {
  const { draft, pendingMessage, error, setDraft, sendDraft } = useStore(useChatStore(scene));
  const isAvailable = useAiAvailability() === "available";
  const isLocked = useRemainingMessageCount() === 0;
  const draftLength = draft.trim().length;
  const isDraftValid = draftLength > 0 && draftLength <= MAX_CHAT_TEXT_LENGTH;
  const canSend = isAvailable && !isLocked && isDraftValid && pendingMessage === null;

  async function sendMessage() {
    const reply = canSend ? await sendDraft(conversation) : null;
    if (reply !== null) {
      AccessibilityInfo.announceForAccessibility(reply);
    }
  }

  return { draft, draftLength, setDraft, error, isLocked, canSend, sendMessage };
}

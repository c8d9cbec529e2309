import { createStore, type StoreApi } from "zustand/vanilla";

import { type ChatResponse, MAX_HISTORY_TURN_COUNT, MAX_KNOWN_WORD_COUNT } from "@/api/chat";
import { appendChatMessages } from "@/database/chatMessages";
import { createChatCounter, type Scene } from "@/domain/chat";
import {
  type Conversation,
  type ConversationMessage,
  findUsedWords,
  listEnglish,
} from "@/domain/conversation";
import { type LocalDate, toLocalDate } from "@/domain/localDate";
import { requireApi } from "@/services/apiClient";
import type { Services } from "@/services/services";

import type { Runtime } from "./runtime";

export const CONVERSATION_QUERY_KEY = "conversation";

export type ChatState = {
  draft: string;
  /** The message that waits for its reply. */
  pendingMessage: ConversationMessage | null;
  /** Why the last send failed. */
  error: unknown;
  setDraft: (draft: string) => void;
  /** Resolves to the reply. Without one, the text returns to `draft`. */
  sendDraft: (conversation: Conversation) => Promise<string | null>;
};
export type ChatStore = StoreApi<ChatState>;

/** The unsent part of a scene's conversation. It outlives the screen, and so does a request. */
export function createChatStore(scene: Scene, runtime: Runtime, services: Services): ChatStore {
  const { database, queryClient, settingsStore } = runtime;
  const { clock, createId } = services;

  /** A response that could not be stored. Sending its text again reuses it and costs no message. */
  let unsavedResponse: { text: string; localDate: LocalDate; response: ChatResponse } | null = null;

  async function requestReply(text: string, conversation: Conversation) {
    const localDate = toLocalDate(clock.getNow());
    const response = await requireApi(services.api).sendChatMessage({
      installId: settingsStore.getState().settings.installId,
      scene,
      text,
      knownWords: listEnglish(conversation.learnedWords).slice(0, MAX_KNOWN_WORD_COUNT),
      history: conversation.messages
        .slice(-MAX_HISTORY_TURN_COUNT)
        .map((message) => ({ role: message.role, text: message.text })),
      level: conversation.level,
      localDate,
    });
    return { text, localDate, response };
  }

  /** A counter that cannot be stored must not cost the reply. The relay enforces the limit. */
  function saveCounter(remainingCount: number, localDate: LocalDate) {
    const counter = createChatCounter(remainingCount, localDate);
    return settingsStore
      .getState()
      .updateSettings(counter)
      .catch(() => {});
  }

  async function saveExchange(message: ConversationMessage, usedWordIds: string[], reply: string) {
    const at = clock.getNow().toISOString();
    await database.write((connection) =>
      appendChatMessages(connection, { id: createId(), scene, createdAt: at }, [
        { id: message.id, role: "user", text: message.text, at, usedWordIds },
        { id: createId(), role: "assistant", text: reply, at, usedWordIds: [] },
      ])
    );
    // The pending message stays on screen until the stored one has loaded.
    await queryClient.invalidateQueries({ queryKey: [CONVERSATION_QUERY_KEY, scene] });
  }

  return createStore<ChatState>((set, get) => {
    /** Puts `text` before whatever the learner has typed since sending it. */
    function restoreDraft(text: string, error: unknown) {
      set({ draft: `${text} ${get().draft}`.trimEnd(), pendingMessage: null, error });
    }

    return {
      draft: "",
      pendingMessage: null,
      error: null,
      setDraft: (draft) => set({ draft }),
      async sendDraft(conversation) {
        if (get().pendingMessage) {
          return null;
        }
        const text = get().draft.trim();
        const usedWords = findUsedWords(text, conversation.learnedWords);
        const message: ConversationMessage = {
          id: createId(),
          role: "user",
          text,
          usedWords: listEnglish(usedWords),
        };
        set({ draft: "", pendingMessage: message, error: null });
        try {
          if (unsavedResponse?.text !== text) {
            unsavedResponse = await requestReply(text, conversation);
          }
          const { response, localDate } = unsavedResponse;
          if ("limit" in response) {
            unsavedResponse = null;
            await saveCounter(0, localDate);
            restoreDraft(text, null);
            return null;
          }
          const usedWordIds = usedWords.map((word) => word.id);
          await saveExchange(message, usedWordIds, response.reply);
          unsavedResponse = null;
          await saveCounter(response.remaining, localDate);
          set({ pendingMessage: null });
          return response.reply;
        } catch (error) {
          restoreDraft(text, error);
          return null;
        }
      },
    };
  });
}

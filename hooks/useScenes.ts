import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useChatStore } from "@/contexts/ChatStoresContext";
import { deleteSceneThreads, listStartedScenes } from "@/database/chatMessages";
import type { Scene } from "@/domain/chat";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useDatabaseWrite } from "./useDatabaseWrite";
import { useDialogs } from "./useDialogs";

export function useStartedScenes() {
  return useDatabaseQuery(["startedScenes"], listStartedScenes);
}

export function useSceneActions(scene: Scene) {
  const { t } = useTranslation();
  const writeDatabase = useDatabaseWrite();
  const { requestConfirmation } = useDialogs();
  // A pending reply would otherwise land in the restarted conversation.
  const canRestart = useStore(useChatStore(scene), (state) => state.pendingMessage === null);

  function openScene() {
    router.navigate(`/conversation/${scene}`);
  }

  async function restartScene() {
    const isConfirmed = await requestConfirmation({
      title: t("chat.restartTitle"),
      message: t("chat.restartMessage"),
      confirmLabel: t("chat.restartConfirm"),
    });
    if (
      isConfirmed &&
      (await writeDatabase((connection) => deleteSceneThreads(connection, scene)))
    ) {
      openScene();
    }
  }

  return { openScene, restartScene, canRestart };
}

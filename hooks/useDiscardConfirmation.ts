import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useTranslation } from "react-i18next";

import { useDialogs } from "./useDialogs";

/** Asks before the screen is left, by button, gesture or Android back, while `hasChanges`. */
export function useDiscardConfirmation(hasChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();

  usePreventRemove(hasChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t("common.discardTitle"),
      message: t("common.discardMessage"),
      confirmLabel: t("common.discard"),
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}

import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state/EmptyState";
import { Screen } from "@/components/screen/Screen";

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        title={t("errors.notFoundTitle")}
        message={t("errors.notFoundMessage")}
        action={{ label: t("errors.goHome"), onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}

import { QueryClientProvider } from "@tanstack/react-query";
import { type ErrorBoundaryProps, SplashScreen } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ErrorState } from "@/components/error-state/ErrorState";
import { RootNavigator } from "@/components/root-navigator/RootNavigator";
import { Screen } from "@/components/screen/Screen";
import { RuntimeContext } from "@/contexts/RuntimeContext";
import { useColors } from "@/hooks/useColors";
import { useStartup } from "@/hooks/useStartup";

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const { t } = useTranslation();
  const colors = useColors();
  const { startup, retryStartup } = useStartup();

  useEffect(() => {
    if (startup.status !== "loading") {
      SplashScreen.hide();
    }
  }, [startup.status]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.canvas }}>
      <StatusBar style="auto" />
      {startup.status === "failed" && (
        <Screen>
          <ErrorState
            title={t("errors.startupTitle")}
            error={startup.error}
            onRetry={retryStartup}
          />
        </Screen>
      )}
      {startup.status === "ready" && (
        <RuntimeContext value={startup.runtime}>
          <QueryClientProvider client={startup.runtime.queryClient}>
            <RootNavigator />
          </QueryClientProvider>
        </RuntimeContext>
      )}
    </GestureHandlerRootView>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState title={t("errors.unexpectedTitle")} error={error} onRetry={() => void retry()} />
    </Screen>
  );
}

import { DefaultTheme, Stack, ThemeProvider } from "expo-router";

import { QueryView } from "@/components/query-view/QueryView";
import { useColors } from "@/hooks/useColors";
import { useIsOnboarded } from "@/hooks/useOnboarding";
import { useRecordingCleanup } from "@/hooks/useRecordingCleanup";
import { useReminderSync } from "@/hooks/useReminderSync";
import { useReminderTaps } from "@/hooks/useReminderTaps";

import { ChatStoresProvider } from "./ChatStoresProvider";

export function RootNavigator() {
  const colors = useColors();
  const isOnboardedQuery = useIsOnboarded();
  useReminderSync();
  useReminderTaps(isOnboardedQuery.data === true);
  useRecordingCleanup();

  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.canvas } };
  return (
    <ThemeProvider value={theme}>
      <ChatStoresProvider>
        <QueryView query={isOnboardedQuery}>
          {(isOnboarded) => (
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Protected guard={isOnboarded}>
                <Stack.Screen name="(tabs)" />
                {/* The iOS back gesture would compete with the swipe on a card. */}
                <Stack.Screen name="study" options={{ gestureEnabled: false }} />
              </Stack.Protected>
              <Stack.Protected guard={!isOnboarded}>
                <Stack.Screen name="onboarding" />
              </Stack.Protected>
            </Stack>
          )}
        </QueryView>
      </ChatStoresProvider>
    </ThemeProvider>
  );
}

import { type MaterialTopTabBarProps, TopTabs } from "expo-router/js-top-tabs";
import { useEffect, useState } from "react";
import { KeyboardAvoidingView } from "react-native";

import { TAB_NAMES, TabBar } from "@/components/tab-bar/TabBar";

/** The other tabs render after the first one has appeared, so that they open without a wait. */
const PRELOAD_DELAY_MS = 800;

export default function TabsLayout() {
  const [isLazy, setIsLazy] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsLazy(false), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <TopTabs
        screenOptions={{ lazy: isLazy }}
        tabBar={({ state, navigation }: MaterialTopTabBarProps) => (
          <TabBar selectedIndex={state.index} onSelect={(name) => navigation.navigate(name)} />
        )}
      >
        {TAB_NAMES.map((name) => (
          <TopTabs.Screen key={name} name={name} />
        ))}
      </TopTabs>
    </KeyboardAvoidingView>
  );
}

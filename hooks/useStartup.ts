import { SourceSerif4_400Regular } from "@expo-google-fonts/source-serif-4/400Regular";
import { SourceSerif4_400Regular_Italic } from "@expo-google-fonts/source-serif-4/400Regular_Italic";
import { SourceSerif4_600SemiBold } from "@expo-google-fonts/source-serif-4/600SemiBold";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { applyLanguage } from "@/locales/i18n";
import type { Services } from "@/services/services";
import { createRuntime, type Runtime } from "@/stores/runtime";

type Startup =
  | { status: "loading" }
  | { status: "ready"; runtime: Runtime }
  | { status: "failed"; error: unknown };

export function useStartup(): { startup: Startup; retryStartup: () => void } {
  const services = useServices();
  const [startup, setStartup] = useState<Startup>({ status: "loading" });
  const [areFontsLoaded, fontError] = useFonts({
    SourceSerif4_400Regular,
    SourceSerif4_400Regular_Italic,
    SourceSerif4_600SemiBold,
  });

  const isLoading = startup.status === "loading";
  useEffect(() => {
    if (isLoading) {
      void startApp(services).then(setStartup);
    }
  }, [isLoading, services]);

  return {
    // After a font error, the text uses the system font.
    startup: areFontsLoaded || fontError ? startup : { status: "loading" },
    retryStartup: () => setStartup({ status: "loading" }),
  };
}

async function startApp(services: Services): Promise<Startup> {
  applyLanguage("system", services.getDeviceLanguage());
  try {
    const runtime = await createRuntime(services);
    const { settingsStore } = runtime;
    const applyLanguageSetting = () =>
      applyLanguage(settingsStore.getState().settings.language, services.getDeviceLanguage());
    applyLanguageSetting();
    settingsStore.subscribe(applyLanguageSetting);
    // Android keeps the app running when the device language changes.
    services.clock.subscribe(applyLanguageSetting);
    return { status: "ready", runtime };
  } catch (error) {
    return { status: "failed", error };
  }
}

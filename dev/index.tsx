import "@expo/metro-runtime";
// This takes the dev parameters out of the URL before expo-router reads it.
import "./devStore";
import { registerRootComponent } from "expo";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { App } from "@/App";

import { createDevServices } from "./createDevServices";
import { DevMenu } from "./DevMenu";
import { devStore } from "./devStore";

const services = createDevServices();

function DevApp() {
  const { isLoaded, hasMenu } = useStore(devStore);
  return (
    <SafeAreaProvider>
      {isLoaded && <App services={services} />}
      {isLoaded && hasMenu && <DevMenu />}
    </SafeAreaProvider>
  );
}

registerRootComponent(DevApp);

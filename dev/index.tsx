import "@expo/metro-runtime";
// This takes the dev parameters out of the URL before expo-router reads it.
import "./devStore";
import { registerRootComponent } from "expo";
import { View } from "react-native";
import { useStore } from "zustand";

import { App } from "@/App";

import { createDevServices } from "./createDevServices";
import { DevMenu } from "./DevMenu";
import { devStore } from "./devStore";

const services = createDevServices();

function DevApp() {
  const { isLoaded, hasMenu } = useStore(devStore);
  return (
    <View style={{ flex: 1 }}>
      {isLoaded && <App services={services} />}
      {isLoaded && hasMenu && <DevMenu />}
    </View>
  );
}

registerRootComponent(DevApp);

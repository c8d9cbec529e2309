import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import { App } from "./App";
import { createPhoneServices } from "./services/createPhoneServices";

const services = createPhoneServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <App services={services} />);

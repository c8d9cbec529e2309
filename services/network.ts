import NetInfo from "@react-native-community/netinfo";

export interface Network {
  isOnline: () => boolean;
  subscribe: (listener: () => void) => () => void;
}

export function createPhoneNetwork(): Network {
  // Disables the probe that iOS would send to a third party every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isOnline = true;
  NetInfo.addEventListener((state) => {
    // `isConnected` is null until the first reading.
    isOnline = state.isConnected !== false;
  });
  return {
    isOnline: () => isOnline,
    subscribe: (listener) => NetInfo.addEventListener(listener),
  };
}

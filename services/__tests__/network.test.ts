/** Loads the real NetInfo library on a mock of its native module, which reports as iOS does. */
function createNetwork() {
  jest.resetModules();
  jest.useFakeTimers();
  const { DeviceEventEmitter, NativeModules } = require("react-native");
  Object.assign(NativeModules.RNCNetInfo, {
    configure: () => {},
    getCurrentState: async () => ({ type: "unknown", isConnected: null }),
  });
  const fetch = jest.fn(() => new Promise(() => {}));
  globalThis.fetch = fetch;

  return {
    fetch,
    network: require("../network").createPhoneNetwork(),
    setConnected: async (isConnected) => {
      await jest.advanceTimersByTimeAsync(0);
      const state = { type: isConnected ? "wifi" : "none", isConnected };
      DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);
    },
  };
}

test("no connectivity probe is sent", async () => {
  const { fetch, setConnected } = createNetwork();

  await setConnected(true);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(fetch).not.toHaveBeenCalled();
});

test("an unknown state counts as online", async () => {
  const { network } = createNetwork();

  await jest.advanceTimersByTimeAsync(0);

  expect(network.isOnline()).toBe(true);
});

test.each([true, false])("a subscriber reads the state isConnected: %s", async (isConnected) => {
  const { network, setConnected } = createNetwork();
  await setConnected(!isConnected);
  const readings = [];
  network.subscribe(() => readings.push(network.isOnline()));

  await setConnected(isConnected);

  expect(readings.at(-1)).toBe(isConnected);
});

test("unsubscribing stops the calls", async () => {
  const { network, setConnected } = createNetwork();
  await setConnected(true);
  const listener = jest.fn();
  network.subscribe(listener)();
  listener.mockClear();

  await setConnected(false);

  expect(listener).not.toHaveBeenCalled();
});

/** The preview reads the port at bundling time, so that tests can run beside `npm run dev`. */
export const FAKE_API_PORT = Number(process.env.EXPO_PUBLIC_FAKE_API_PORT ?? 8787);

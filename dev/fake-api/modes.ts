export const FAKE_API_MODES = [
  "normal",
  "delay", // Answers after the client's timeout.
  "slow", // Answers after 3 s, which shows the loading states.
  "drop", // Closes the connection without a response.
  "refuse", // Answers 503.
  "rateLimit", // Answers 429.
  "malformed", // Answers 200 with truncated JSON.
  "limit", // Reports the daily chat limit; the other routes work.
] as const;
export type FakeApiMode = (typeof FAKE_API_MODES)[number];

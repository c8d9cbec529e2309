// Jest gives each test file a copy of `process`. Only the real one resets the engine's time zone.
const { env } = process.getBuiltinModule("node:process");

/** Changes the time zone of `Date` until `restoreTimeZone` is called. */
export function setTimeZone(timeZone: string): void {
  env.TZ = timeZone;
}

export function restoreTimeZone(): void {
  if (process.env.TZ === undefined) {
    delete env.TZ;
  } else {
    env.TZ = process.env.TZ;
  }
}

import type { DevOptions } from "./devStore";

/** Returns `route` with `options` as URL parameters, and the dev menu hidden. */
export function createPreviewUrl(route: string, options: Partial<DevOptions> = {}): string {
  const url = new URL(route, "http://localhost");
  for (const [name, value] of Object.entries({ hasMenu: false, ...options })) {
    url.searchParams.set(name, String(value));
  }
  return url.pathname + url.search;
}

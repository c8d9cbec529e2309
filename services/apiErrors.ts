import { type ApiClient, ApiError } from "./apiClient";

/** For an action whose control is disabled in a build without a server. */
export function requireApi(api: ApiClient | null): ApiClient {
  if (!api) {
    throw new Error("api is null: this build has no EXPO_PUBLIC_API_URL");
  }
  return api;
}

export function isRateLimited(error: unknown): boolean {
  return error instanceof ApiError && error.reason === "rateLimited";
}

/** The server has no such recording, or the client refused its URL as not on our server. */
export function isRecordingMissing(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.reason === "refused" &&
    (error.status === 404 || error.status === undefined)
  );
}

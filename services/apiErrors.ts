export type ApiErrorReason = "timeout" | "network" | "malformed" | "rateLimited" | "refused";

export class ApiError extends Error {
  readonly reason: ApiErrorReason;
  /** The HTTP status, when the server answered with an error status. */
  readonly status: number | undefined;

  constructor(
    reason: ApiErrorReason,
    message: string,
    options?: ErrorOptions & { status?: number }
  ) {
    super(message, options);
    this.name = "ApiError";
    this.reason = reason;
    this.status = options?.status;
  }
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

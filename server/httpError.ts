/** An expected failure. `message` is sent and logged, so it never quotes a request or a reply. */
export class HttpError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string, options?: ErrorOptions) {
    super(message, options);
    this.statusCode = statusCode;
  }
}

export class ClientDisconnectedError extends HttpError {
  constructor() {
    super(499, "The client disconnected");
  }
}

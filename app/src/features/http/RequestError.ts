/** A failed request, with a message that is fit to show. */
export class RequestError extends Error {
  constructor(
    message: string,
    /** The server's own code, or `unreachable`, `slow` or `session_changed`. */
    readonly code: string,
    /** null when no reply came. */
    readonly status: number | null = null,
  ) {
    super(message);
  }
}

export function statusOf(error: unknown): number | null {
  return error instanceof RequestError ? error.status : null;
}

export function codeOf(error: unknown): string | null {
  return error instanceof RequestError ? error.code : null;
}

export function messageOf(error: unknown): string {
  return error instanceof RequestError ? error.message : 'Something went wrong. Try again.';
}

/** No reply came, so the request may or may not have been carried out. */
export function wentUnanswered(error: unknown): boolean {
  return error instanceof RequestError && error.status === null;
}

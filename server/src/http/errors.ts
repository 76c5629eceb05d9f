import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

/** A refusal whose message is fit to show to the user. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const notFound = (what: string): HttpError =>
  new HttpError(404, 'not_found', `That ${what} was not found.`);

/** Another request deleted or merged the caller's profile just now. A retry gets 401, or the merged one. */
export const profileGone = (): HttpError =>
  new HttpError(503, 'profile_changed', 'Your profile has just changed. Try again.');

const CODES_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'not_json',
};
const POSTGRES_UNSTORABLE_TEXT = ['22021', '22P05'];

function toHttpError(error: FastifyError): HttpError | null {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.statusCode && error.statusCode < 500) {
    return new HttpError(
      error.statusCode,
      CODES_BY_STATUS[error.statusCode] ?? 'invalid',
      error.message,
    );
  }
  const {code = '', constraint} = (error.cause ?? {}) as {code?: string; constraint?: string};
  if (constraint?.endsWith('_profiles_id_fk')) {
    return profileGone();
  }
  return POSTGRES_UNSTORABLE_TEXT.includes(code)
    ? new HttpError(400, 'invalid', 'Text cannot contain a NUL character.')
    : null;
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toHttpError(error);
  if (!refusal) {
    request.log.error({err: error, route: request.routeOptions.url}, 'A request failed');
  }
  const {status, code, message} =
    refusal ?? new HttpError(500, 'server_error', 'Something went wrong on our side. Try again.');
  void reply.code(status).type('application/json').send({code, message});
}

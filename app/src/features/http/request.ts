import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import {SERVER_URL} from '../../constants/buildSettings';
import {store} from '../../store/deviceStore';
import {endSession} from '../session/endSession';
import {watchForServer} from './reachability';
import {RequestError} from './RequestError';
import {noteServerTime} from './serverClock';

const WAIT_MS = 10_000;
const UNCHANGED = 304;
const BODILESS = [204, UNCHANGED];

const client = axios.create({baseURL: SERVER_URL, validateStatus: null});
const currentToken = (): string => store.getState().session.token;

const serverAnswers = (): Promise<boolean> =>
  request({url: '/health'}).then(
    () => true,
    () => false,
  );

/** The error for a request that got no reply. It also starts the watch for the server's return. */
export function noReply(message: string, code: 'slow' | 'unreachable'): RequestError {
  void watchForServer(serverAnswers);
  return new RequestError(message, code);
}

/** The one way to the server: it adds the token, gives up after 10 seconds, and ends the session on a 401. */
async function exchange({
  timeout = WAIT_MS,
  ...config
}: AxiosRequestConfig): Promise<AxiosResponse> {
  const token = currentToken();
  // axios's own timeout only measures silence on iOS.
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), timeout);
  const reply = await client
    .request({
      // iOS may label a POST that has no type as a form, which the server refuses.
      data: config.method === 'post' ? {} : undefined,
      ...config,
      headers: {...config.headers, ...(token && {Authorization: `Bearer ${token}`})},
      signal: patience.signal,
    })
    .catch(() => {
      throw patience.signal.aborted
        ? noReply('The server is taking too long. Try again.', 'slow')
        : noReply("Can't reach the server. Check your connection and try again.", 'unreachable');
    })
    .finally(() => clearTimeout(timer));

  // A late reply for an ended session must neither refill the cache nor end the next session.
  if (token && token !== currentToken()) {
    throw new RequestError('This session has ended.', 'session_changed');
  }
  // A guest network's sign-in page or a proxy's error page is not our server speaking.
  if (!BODILESS.includes(reply.status) && (typeof reply.data !== 'object' || reply.data === null)) {
    throw noReply("The server isn't answering properly. Try again in a moment.", 'unreachable');
  }
  noteServerTime(reply.headers.date);
  if (reply.status === 401) {
    await endSession();
  }
  if (reply.status >= 300 && reply.status !== UNCHANGED) {
    throw new RequestError(
      reply.data.message ?? 'The server refused that.',
      reply.data.code ?? 'refused',
      reply.status,
    );
  }
  return reply;
}

export async function request<Reply>(config: AxiosRequestConfig): Promise<Reply> {
  return (await exchange(config)).data;
}

/** Gives `held` itself back while the server has nothing newer, so that a long reply is not parsed and compared again. */
export async function requestIfChanged<Reply>(
  config: AxiosRequestConfig,
  held: (Reply & {etag?: string}) | undefined,
): Promise<Reply & {etag?: string}> {
  const {status, data, headers} = await exchange({
    ...config,
    headers: {'If-None-Match': held?.etag},
  });
  return status === UNCHANGED && held ? held : {...data, etag: headers.etag};
}

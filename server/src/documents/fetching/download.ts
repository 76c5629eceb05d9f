import {unescape} from 'node:querystring';
import contentDisposition from 'content-disposition';
import {tidyName} from '../file-name';
import {MAX_REDIRECTS, type DocumentSettings} from '../limits';
import {Unreadable} from '../unreadable';

export type DownloadedFile = {name: string | null; bytes: Uint8Array};

/** A firewall answers 403 for a while, as well as SAM.gov for a controlled file, so it is tried again first. */
export class PassingRefusal extends Error {}

function fileNameIn(header: string): string | undefined {
  try {
    return contentDisposition.parse(header).parameters.filename;
  } catch {
    // Names also come unquoted, with spaces and brackets in them.
    return /filename="?([^";]+)/i.exec(header)?.[1];
  }
}

/** SAM.gov writes names as form data, with + for a space. */
function nameOf(reply: Response): string | null {
  const name = fileNameIn(reply.headers.get('content-disposition') ?? '') ?? '';
  return tidyName(unescape(name.replaceAll('+', ' ')));
}

/** Every request goes through here, and follows no redirect by itself. */
async function ask(url: URL | null, origins: string[], signal: AbortSignal): Promise<Response> {
  if (!url || !origins.includes(url.origin) || url.username || url.password) {
    throw new Unreadable('elsewhere');
  }
  return fetch(url, {redirect: 'manual', signal});
}

/** A link's file name, which SAM.gov gives on its redirect, without the file. */
export async function fetchName(
  url: string,
  {origins}: DocumentSettings,
  signal: AbortSignal,
): Promise<string | null> {
  const reply = await ask(URL.parse(url), origins, signal);
  await reply.body?.cancel();
  return nameOf(reply);
}

function refusalOf({status, headers}: Response, name: string | null, hop: number): Error | null {
  if ([400, 404, 410].includes(status)) {
    return new Unreadable('missing');
  }
  // From the file store, a 403 only means that the signed address has lapsed.
  if ([401, 403].includes(status) && hop === 0) {
    return status === 401 ? new Unreadable('locked') : new PassingRefusal('The link answered 403');
  }
  const isErrorPage = name === null && headers.get('content-type')?.includes('html');
  return status === 200 && !isErrorPage ? null : new Error(`The file host answered ${status}`);
}

async function bodyOf(reply: Response, maxBytes: number, onBytes: () => void): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of reply.body ?? []) {
    onBytes();
    size += chunk.length;
    if (size > maxBytes || Number(reply.headers.get('content-length')) > maxBytes) {
      throw new Unreadable('oversized');
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function follow(
  link: string,
  {origins, maxBytes}: DocumentSettings,
  signal: AbortSignal,
  onBytes: () => void,
): Promise<DownloadedFile> {
  let url = URL.parse(link);
  let name: string | null = null;
  for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
    const reply = await ask(url, origins, signal);
    const location = reply.status >= 300 && reply.status < 400 && reply.headers.get('location');
    onBytes();
    name ??= nameOf(reply);
    const refusal = refusalOf(reply, name, hop);
    if (!refusal) {
      return {name, bytes: await bodyOf(reply, maxBytes, onBytes)};
    }
    await reply.body?.cancel();
    if (!location) {
      throw refusal;
    }
    url = URL.parse(location, reply.url);
  }
  throw new Unreadable('failed');
}

/** Gives up on a host that goes quiet, long before the time that a large file may take. */
export async function download(
  link: string,
  settings: DocumentSettings,
  signal: AbortSignal,
): Promise<DownloadedFile> {
  const stalled = new AbortController();
  const timer = setTimeout(() => stalled.abort(), settings.stallMs);
  try {
    const inTime = AbortSignal.any([signal, stalled.signal]);
    return await follow(link, settings, inTime, () => timer.refresh());
  } finally {
    clearTimeout(timer);
  }
}

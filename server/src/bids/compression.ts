import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';
import {negotiate} from '@fastify/accept-negotiator';

export type Encoding = 'br' | 'gzip';

const gzipAsync = promisify(gzip);
const brotliAsync = promisify(brotliCompress);

/** The first of `offered` that the Accept-Encoding header allows. */
export function chooseEncoding(header: string | undefined, offered: Encoding[]): Encoding | null {
  return offered.find(encoding => header && negotiate(header, [encoding])) ?? null;
}

/** For a body that is sent many times. Brotli's two higher levels take ten times as long. */
export function compressWell(body: Buffer, encoding: Encoding): Promise<Buffer> {
  return encoding === 'br'
    ? brotliAsync(body, {params: {[constants.BROTLI_PARAM_QUALITY]: 9}})
    : gzipAsync(body, {level: constants.Z_BEST_COMPRESSION});
}

/** For a body that is sent once. */
export const gzipQuickly = (body: Buffer): Promise<Buffer> =>
  gzipAsync(body, {level: constants.Z_BEST_SPEED});

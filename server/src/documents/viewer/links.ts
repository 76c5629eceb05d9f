import {createHmac, timingSafeEqual} from 'node:crypto';
import {HOUR_MS} from '@bidfinder/core/units/time';
import {sharedSecret} from '../../database/secrets';
import type {Needs} from '../../needs';

/** A link lasts one to two of these. It stays the same within one, so that a poll does not reload the viewer. */
const PERIOD_MS = 6 * HOUR_MS;

/** A frame sends no token, so its address carries a key to one document. */
export type ViewerLinks = {
  pathTo(documentId: string): string;
  admits(documentId: string, key?: string): boolean;
};

export async function createViewerLinks({db, clock}: Needs<'db' | 'clock'>): Promise<ViewerLinks> {
  const secret = await sharedSecret(db, 'viewer links');
  const thisPeriod = (): number => Math.floor(clock.now().getTime() / PERIOD_MS);
  const keyOf = (documentId: string, period: number): Buffer =>
    createHmac('sha256', secret).update(`${documentId} ${period}`).digest();

  return {
    pathTo: id => `/viewer/?document=${id}&key=${keyOf(id, thisPeriod()).toString('base64url')}`,
    admits(id, key = '') {
      const given = Buffer.from(key, 'base64url');
      return [thisPeriod(), thisPeriod() - 1]
        .map(period => keyOf(id, period))
        .some(wanted => wanted.length === given.length && timingSafeEqual(wanted, given));
    },
  };
}

import {accessFrom, type Access} from '@bidfinder/core/products';
import type {Db} from '../database/database';

export async function accessOf(_db: Db, _profileId: string, _now: Date): Promise<Access> {
  return accessFrom([]);
}

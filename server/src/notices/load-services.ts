import type {Clock} from '../clock';
import type {Db} from '../database/database';
import type {Log} from '../log';

export type LoadServices = {db: Db; clock: Clock; log: Log};

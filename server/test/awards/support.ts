import {randomInt} from 'node:crypto';
import {noticeRow} from '../support/extract';

/** An award notice of the extract: a roof in Lakewood, CO, unless `columns` says otherwise. */
export const awardRow = (columns = {}) =>
  noticeRow({
    Type: 'Award Notice',
    BaseType: 'Award Notice',
    ResponseDeadLine: '',
    AwardNumber: `TEST0127C${randomInt(1e7, 1e8)}`,
    AwardDate: '2026-12-15',
    Award$: '184000.00',
    Awardee: 'SAMPLE ROOFING LLC Golden CO 80401 USA',
    ...columns,
  });

export const NO_PLACE = {PopCity: '', PopState: '', PopZip: '', PopCountry: ''};

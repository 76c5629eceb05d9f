import {contactsOf, jobIdOf, kindOf, type Notice, type NoticeKind} from '../jobs/notice';
import type {WorkClues} from '../matching/match-trades';
import {CsvFile} from './csv-file';
import {FeedError} from './feed-error';
import {dateFlaw, fatalFlaw} from './row-checks';
import {asWrittenBySam, hasLostDigits} from './spreadsheet-numbers';

/** Without any of these the list would be wrong, not merely thinner. */
const NEEDED_COLUMNS = [
  'NoticeId',
  'Title',
  'Sol#',
  'PostedDate',
  'Type',
  'ResponseDeadLine',
  'NaicsCode',
];

const AWARD_COLUMNS = ['AwardNumber', 'AwardDate', 'Award$', 'Awardee'];

const JOB_NUMBERS = ['NaicsCode', 'Sol#'];
const AWARD_NUMBERS = [...JOB_NUMBERS, 'Award$'];

const squeeze = (name: string): string => name.toLowerCase().replace(/[^a-z#]/g, '');

/** SAM.gov's daily extract, with its columns found by name. */
export class Extract extends CsvFile {
  readonly #positions = new Map<string, number>();

  constructor(fd: number) {
    super(fd, /notice.?id/i);
    this.#require(NEEDED_COLUMNS);
  }

  requireAwardColumns(): void {
    this.#require(AWARD_COLUMNS);
  }

  #require(columns: string[]): void {
    const missing = columns.filter(name => this.#position(name) < 0);
    if (missing.length > 0) {
      throw new FeedError(
        `it is not a SAM.gov extract, since its header lacks ${missing.join(', ')}`,
      );
    }
  }

  #position(column: string): number {
    let position = this.#positions.get(column);
    if (position === undefined) {
      position = this.columns.map(squeeze).indexOf(squeeze(column));
      this.#positions.set(column, position);
    }
    return position;
  }

  #cell(cells: string[], column: string): string {
    return cells[this.#position(column)]?.trim() ?? '';
  }

  fatalFlawOf(cells: string[]): string | null {
    return fatalFlaw(this.idOf(cells), this.#cell(cells, 'PostedDate'));
  }

  idOf(cells: string[]): string {
    return this.#cell(cells, 'NoticeId');
  }

  /** A value that a spreadsheet has rewritten beyond repair, in a row that is still read. */
  lesserFlawOf(cells: string[], kind: NoticeKind): string | null {
    const [date, numbers] =
      kind === 'award' ? ['AwardDate', AWARD_NUMBERS] : ['ResponseDeadLine', JOB_NUMBERS];
    const rounded = numbers.find(column => hasLostDigits(this.#cell(cells, column)));
    return rounded
      ? `a value under ${rounded} that a spreadsheet has rounded, such as 2.38E+05`
      : dateFlaw(date, this.#cell(cells, date));
  }

  jobIdOf(cells: string[]): string {
    return jobIdOf(
      this.#cell(cells, 'AAC Code') || this.#cell(cells, 'Office'),
      this.#cell(cells, 'Sol#'),
      this.#cell(cells, 'NoticeId'),
    );
  }

  kindOf(cells: string[]): NoticeKind {
    return kindOf(this.#cell(cells, 'Type'), this.#cell(cells, 'BaseType'));
  }

  workOf(cells: string[]): WorkClues {
    return {
      title: this.#cell(cells, 'Title'),
      naicsCode: asWrittenBySam(this.#cell(cells, 'NaicsCode')),
      productCode: this.#cell(cells, 'ClassificationCode'),
      description: this.#cell(cells, 'Description'),
    };
  }

  noticeOf(row: string[]): Notice {
    // PostgreSQL cannot store a NUL.
    const cells = row.map(text => (text.includes('\0') ? text.replaceAll('\0', '') : text));
    const cell = (column: string): string => this.#cell(cells, column);
    const kind = this.kindOf(cells);
    return {
      id: cell('NoticeId'),
      jobId: this.jobIdOf(row),
      feed: 'extract',
      kind,
      ...this.workOf(cells),
      solicitationNumber: cell('Sol#'),
      department: cell('Department/Ind.Agency'),
      subTier: cell('Sub-Tier'),
      posted: cell('PostedDate'),
      deadline: cell('ResponseDeadLine'),
      setAside: cell('SetASideCode'),
      street: cell('PopStreetAddress'),
      city: cell('PopCity'),
      state: cell('PopState'),
      zip: asWrittenBySam(cell('PopZip')),
      country: cell('PopCountry'),
      active: cell('Active').toLowerCase() !== 'no',
      link: cell('Link'),
      contacts: contactsOf(
        ['PrimaryContact', 'SecondaryContact'].map(who => ({
          name: cell(`${who}Fullname`),
          title: cell(`${who}Title`),
          email: cell(`${who}Email`),
          phone: cell(`${who}Phone`),
        })),
      ),
      attachmentUrls: null,
      ...(kind === 'award' && {
        award: {
          number: cell('AwardNumber'),
          date: cell('AwardDate'),
          amount: asWrittenBySam(cell('Award$')),
          awardee: cell('Awardee'),
        },
      }),
    };
  }
}

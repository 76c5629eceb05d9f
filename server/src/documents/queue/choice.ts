import type {Attachment} from '../attachments';
import {inReadingOrder, type Role} from '../roles';

type Candidate = Pick<Attachment, 'role' | 'state' | 'ahead' | 'ownerId'>;

/** A file of each role is read unasked while fewer files than this have been. `searching` is for `other`, while a main file is missing. */
type Allowance = Record<Role | 'searching', number>;

const FOR_A_READER: Allowance = {
  solicitation: 100,
  amendment: 100,
  terms: 60,
  other: 40,
  searching: 100,
  form: 30,
  pictures: 20,
};
const AHEAD: Allowance = {
  solicitation: 20,
  amendment: 20,
  terms: 12,
  other: 6,
  searching: 12,
  form: 0,
  pictures: 0,
};
const MAIN_ROLES: Role[] = ['solicitation', 'terms'];
const SEARCHED_AT_ONCE = 6;

function chooseAmong<File extends Candidate>(files: File[]): {read: File[]; leave: File[]} {
  const undecided = inReadingOrder(files.filter(({state}) => state === 'naming').reverse());
  const opened = files.filter(({state}) => state !== 'naming' && state !== 'unread');
  const within = (pick: (file: File) => keyof Allowance): File[] =>
    undecided.filter((file, place) =>
      file.ahead
        ? opened.filter(({ahead}) => ahead).length + place < AHEAD[pick(file)]
        : opened.length + place < FOR_A_READER[pick(file)],
    );
  const byName = within(({role}) => role ?? 'other');
  // What is being read may turn out to be the missing file, or hold it.
  if (byName.length > 0 || opened.some(({state}) => state === 'reading')) {
    return {read: byName, leave: []};
  }
  const hasMainFiles = MAIN_ROLES.every(main =>
    opened.some(({role, state}) => role === main && state === 'ready'),
  );
  const searched = hasMainFiles
    ? []
    : within(({role}) => (role === 'other' ? 'searching' : role!)).slice(0, SEARCHED_AT_ONCE);
  return {read: searched, leave: searched.length > 0 ? [] : undecided};
}

/**
 * Which of the `naming` files to read now, and which to leave `unread`. The rest wait for what the others turn out to hold.
 * Give the files oldest first. Each contractor's own have an allowance apart, so that they change nothing for others.
 */
export function chooseToRead<File extends Candidate>(files: File[]): {read: File[]; leave: File[]} {
  const choices = [...new Set(files.map(({ownerId}) => ownerId))].map(owner =>
    chooseAmong(files.filter(({ownerId}) => ownerId === owner)),
  );
  return {read: choices.flatMap(({read}) => read), leave: choices.flatMap(({leave}) => leave)};
}

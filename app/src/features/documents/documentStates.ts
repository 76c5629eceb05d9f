import type {DocumentState} from '@bidfinder/core/api/documents';

type StateWords = {
  /** A word or two, for a list. */
  label: string;
  title: string;
  message: string;
  /** The button that asks the server to read the file, where asking can help. */
  ask?: string;
};

const NOT_USED = 'The facts and the Coach leave it out, so look through it yourself.';

export const DOCUMENT_STATE_WORDS: Record<DocumentState, StateWords> = {
  unread: {
    label: 'Not read yet',
    title: 'This file has not been read yet',
    message: 'When a bid has many files, we start with the solicitation and its amendments.',
    ask: 'Read this file',
  },
  reading: {
    label: 'Reading…',
    title: 'Reading this file…',
    message: 'It will show here as soon as it has been read.',
  },
  ready: {label: 'Read', title: 'This file has been read', message: ''},
  scanned: {
    label: 'Scanned',
    title: 'This file is a scan, with no text to read',
    message: NOT_USED,
  },
  garbled: {
    label: 'Unreadable text',
    title: "This file's text came out garbled",
    message: NOT_USED,
  },
  locked: {
    label: 'Locked',
    title: 'This file is locked',
    message:
      'It needs a password or approved access on SAM.gov. Ask the contracting officer. If you get a copy that opens, you can add it to this bid.',
    ask: 'Try again',
  },
  oversized: {label: 'Too large', title: 'This file is too large to read here', message: NOT_USED},
  missing: {
    label: 'Missing',
    title: 'This file is missing from SAM.gov',
    message: 'An amendment may have replaced it. Check the notice, or ask the contracting officer.',
    ask: 'Look again',
  },
  elsewhere: {label: 'On another site', title: 'This file is on another site', message: NOT_USED},
  unsupported: {
    label: 'Not read here',
    title: "This kind of file can't be shown here",
    message: NOT_USED,
  },
  failed: {
    label: 'Could not be read',
    title: 'This file could not be read just now',
    message: 'SAM.gov may be slow or down. Until it is read, the facts and the Coach leave it out.',
    ask: 'Try again',
  },
};

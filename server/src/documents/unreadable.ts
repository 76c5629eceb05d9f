import type {DocumentState} from '@bidfinder/core/api/documents';

/** A lasting reason why a file cannot be read. Any other error is worth another try. */
export class Unreadable extends Error {
  constructor(readonly state: Exclude<DocumentState, 'unread' | 'reading' | 'ready'>) {
    super(state);
  }
}

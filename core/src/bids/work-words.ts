import type {KnownBid} from './known-bid';
import {gistOfWork} from './work-gist';

/** A notice this short has no room for boilerplate, and can be shown as it is. */
const SHORT_NOTICE = 300;

export function describeWork({work, facts, description = ''}: KnownBid): {
  label: string;
  text: string;
  found: boolean;
} {
  if (work) {
    const label = work.source.byOcr ? 'The work · read from a scan' : 'The work';
    return {label, text: gistOfWork(work.quote), found: true};
  }
  const notice = description.length <= SHORT_NOTICE && description.replace(/\s+/g, ' ').trim();
  if (notice) {
    return {label: 'The notice says', text: notice, found: true};
  }
  const text = facts ? 'No description was found. Tap to read the documents.' : 'Not loaded yet';
  return {label: 'The work', text, found: false};
}

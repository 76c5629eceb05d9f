import type {Amendment} from '../api/bids';
import {describeDeadline} from './deadline';
import {describeSetAside} from './set-asides';
import {STAGE_WORDS, STAGES} from './stages';

type Change = Amendment['changes'][number];

function describeDue(due: string, zone: string): string {
  return describeDeadline(
    {deadlineAt: due, deadlineAsWritten: due.endsWith('Z') ? null : due},
    zone,
  );
}

function describeChange({what, from, to}: Change, zone: string): string {
  switch (what) {
    case 'deadline':
      if (to === null) {
        return 'It gives no deadline.';
      }
      return from === null
        ? `The deadline was set to ${describeDue(to, zone)}.`
        : `The deadline moved from ${describeDue(from, zone)} to ${describeDue(to, zone)}.`;
    case 'stage': {
      const stage = STAGES.find(known => known === to);
      return stage
        ? `The stage became "${STAGE_WORDS[stage].label}".`
        : to === 'award'
          ? 'The job was awarded.'
          : 'The kind of notice changed.';
    }
    case 'setAside': {
      const setAside = describeSetAside(to);
      return setAside ? `The set-aside became "${setAside.label}".` : 'It names no set-aside.';
    }
    case 'documents':
      return from === to
        ? 'Attachments were replaced.'
        : `The number of attachments went from ${from} to ${to}.`;
    case 'description':
      return "The notice's text changed.";
    case 'cancelled':
      return 'The job was cancelled.';
  }
}

/** One sentence per change. A version with none that we can see may still have changed a file. */
export function describeAmendment({changes}: Amendment, zone: string): string[] {
  return changes.length > 0
    ? changes.map(change => describeChange(change, zone))
    : ['It was posted again. Check its attachments for changes.'];
}

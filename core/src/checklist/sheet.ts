import type {Situation} from '../bids/known-bid';
import {describeSource} from '../documents/passages';
import {describeUnread} from '../documents/reading-words';
import {inZone} from '../units/time';
import {checklistFor, checklistTitle, inSections} from './checklist';

export const CHECKLIST_CAVEAT =
  'This app sends nothing to the government. The solicitation may ask for more than this list, and its word is final.';

/** A checklist as it leaves the app, to be shared or printed. */
export type ChecklistSheet = {
  title: string;
  about: string;
  sections: {
    title: string;
    note: string | null;
    steps: {done: boolean; label: string; detail: string}[];
  }[];
  notes: string[];
};

export function checklistSheet(
  {bid, certifications, now, zone}: Situation,
  isTicked: (id: string) => boolean,
): ChecklistSheet {
  return {
    title: `${checklistTitle(bid)}: ${bid.title}${bid.sample ? ' (an invented sample)' : ''}`,
    about: [bid.solicitationNumber, bid.agency, `as of ${inZone(now, zone).format('MMM D, YYYY')}`]
      .filter(Boolean)
      .join(' · '),
    sections: inSections(checklistFor(bid, now, zone, certifications), bid).map(
      ({title, note, steps}) => ({
        title,
        note,
        steps: steps.map(({id, label, detail, fact}) => ({
          done: isTicked(id),
          label,
          detail: fact ? `${detail} (${describeSource(fact.source)})` : detail,
        })),
      }),
    ),
    notes: [describeUnread(bid), CHECKLIST_CAVEAT, bid.solicitationUrl].flatMap(note => note ?? []),
  };
}

export function sheetAsText({title, about, sections, notes}: ChecklistSheet): string {
  const blocks = sections.map(section =>
    [
      section.title.toUpperCase(),
      ...(section.note ? [section.note] : []),
      ...section.steps.map(({done, label, detail}) => `[${done ? 'x' : ' '}] ${label}. ${detail}`),
    ].join('\n'),
  );
  return [`${title}\n${about}`, ...blocks, notes.join('\n')].join('\n\n');
}

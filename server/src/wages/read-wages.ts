import {setImmediate as letRequestsIn} from 'node:timers/promises';
import type {FactSource} from '@bidfinder/core/api/facts';
import type {Line} from '../text/pages';
import {DECISION_LINE, readConstruction} from './construction';
import {COLUMN_HEADS} from './construction-table';
import {readService, SERVICE_HEADS, SERVICE_NUMBER} from './service';
import {linesOfPage, singleSpaced, type ReadDetermination, type WageLine} from './wage-lines';

const LINES_PER_TURN = 1000;
/** The longest that the Department of Labor publishes have about 7,000. */
const MOST_LINES = 20_000;
const MOST_DETERMINATIONS = 40;

const NAMED =
  /\b(?:wage|decision|determination|WD)\b[^.]{0,60}?\b((?:[A-Z]{2}20\d{6})|(?:20[01]\d-[45]\d{3}))\b/gi;

export type WagePage = {source: FactSource; lines: Line[]};

/** `named` are the numbers of determinations that the text speaks of outside any. */
export type DocumentWages = {determinations: ReadDetermination[]; named: string[]};

type Section = {law: ReadDetermination['law']; lines: WageLine[]};

/** A table that was pasted without its header starts a determination too. */
function lawStartedBy(text: string, open: Section | undefined): Section['law'] | null {
  if (DECISION_LINE.test(text) || (open?.law !== 'construction' && COLUMN_HEADS.test(text))) {
    return 'construction';
  }
  return SERVICE_NUMBER.test(text) || (open?.law !== 'service' && SERVICE_HEADS.test(text))
    ? 'service'
    : null;
}

/** The determinations in one document, wherever they stand. It pauses often, so other requests get their turn. */
export async function readWages(pages: WagePage[]): Promise<DocumentWages> {
  const sections: Section[] = [];
  const named = new Set<string>();
  let open: Section | undefined;
  let count = 0;
  for (const page of pages) {
    for (let from = 0; from < page.lines.length; from += LINES_PER_TURN) {
      const lines = linesOfPage(page.lines.slice(from, from + LINES_PER_TURN), page.source, count);
      for (const line of lines) {
        const law = lawStartedBy(line.text, open);
        if (law) {
          sections.push((open = {law, lines: []}));
        } else if (!open && !/^superseded/i.test(line.text)) {
          [...line.text.matchAll(NAMED)].forEach(([, number]) => named.add(number!.toUpperCase()));
        }
        open?.lines.push(line);
        if (/^\W*END OF GENERAL DECISION/.test(line.text) || open?.lines.length === MOST_LINES) {
          open = undefined;
        }
      }
      count = (lines.at(-1)?.at ?? count) + 1;
      await letRequestsIn();
    }
  }
  const determinations: ReadDetermination[] = [];
  for (const {law, lines} of sections) {
    const spaced = singleSpaced(lines);
    const read = law === 'service' ? readService(spaced) : await readConstruction(spaced);
    if (read.rates.length > 0 && determinations.length < MOST_DETERMINATIONS) {
      determinations.push(read);
    } else if (read.number) {
      named.add(read.number);
    }
    await letRequestsIn();
  }
  return {determinations, named: [...named]};
}

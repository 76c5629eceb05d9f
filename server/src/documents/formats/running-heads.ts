import type {Line, PageContent} from '../../text/pages';

const LINES_IN_MARGIN = 4;
const FEWEST_REPEATS = 3;
const LONGEST_HEAD = 200;
/** In points. */
const SAME_HEIGHT = 4;
const MARGIN_DEPTH = 60;
const PAGE_NUMBER = /^[-–\s]*(?:page\s*)?\d{1,4}(?:\s*(?:of|\/)\s*\d{1,4})?[-–\s]*$/i;
/** What may state a fact is kept where it first stands. */
const STATEMENT = /\$\d|\bdue\b|[a-z]{2}\.$/i;
const FORM_NUMBER = /\b(?:STANDARD|OPTIONAL|DD) FORM \d/;

/** The lines at a page's top, or at its foot, from the edge inwards. */
function marginOf({lines, margins, sheet}: PageContent, side: 'top' | 'foot'): Line[] {
  // A sheet has no margins, and a page that has been here before has lost its own.
  const written = margins || sheet ? [] : lines.filter(({text}) => text.trim() !== '');
  const edge = (side === 'top' ? written : written.reverse()).slice(0, LINES_IN_MARGIN);
  const first = edge[0]?.box;
  return edge.filter(({box}) => !box || !first || Math.abs(box.y - first.y) <= MARGIN_DEPTH);
}

/** A line as it stands, and with each of its numbers taken in turn for the page's number. */
function keysOf({text}: Line, pageIndex: number): string[] {
  const packed = text.replace(/\s+/g, ' ').trim();
  const numbered = Array.from(
    packed.matchAll(/(?<![\d$,])\d{1,4}(?![\d,])/g),
    ({0: number, index}) =>
      `${packed.slice(0, index)}#${Number(number) - pageIndex}#${packed.slice(index + number.length)}`,
  );
  return packed.length > LONGEST_HEAD ? [] : [packed, ...numbered];
}

function headsAt(pages: PageContent[], side: 'top' | 'foot'): Line[][] {
  const margins = pages.map(page => marginOf(page, side));
  const sightings = new Map<string, {page: number; y: number}[]>();
  margins.forEach((lines, page) => {
    for (const line of lines) {
      for (const key of keysOf(line, page)) {
        sightings.set(key, sightings.get(key) ?? []);
        sightings.get(key)!.push({page, y: line.box?.y ?? 0});
      }
    }
  });
  const needed = Math.max(2, Math.min(FEWEST_REPEATS, pages.length));
  const runs = (line: Line, page: number): boolean =>
    keysOf(line, page).some(key => {
      const near = sightings
        .get(key)!
        .filter(
          each =>
            Math.abs(each.page - page) <= 4 && Math.abs(each.y - (line.box?.y ?? 0)) <= SAME_HEIGHT,
        );
      return new Set(near.map(each => each.page)).size >= needed;
    });
  return margins.map((lines, page) => {
    const isHead = (line: Line): boolean =>
      runs(line, page) || (PAGE_NUMBER.test(line.text) && /page|of|-/i.test(line.text));
    const body = lines.findIndex(line => !isHead(line));
    return lines.filter(
      (line, at) => body < 0 || at < body || /^page \d+ of \d+$/i.test(line.text),
    );
  });
}

/**
 * Moves running headers, footers and page numbers out of the text, so that a sentence runs on from page to page.
 * The first page keeps its header, which is often the title. A form's number and a table's heading row stay too.
 */
export function withoutRunningHeads(pages: PageContent[]): PageContent[] {
  const [tops, feet] = [headsAt(pages, 'top'), headsAt(pages, 'foot')];
  const stated = new Set<string>();
  const isFirstStatement = ({text}: Line): boolean =>
    STATEMENT.test(text) && !stated.has(text) && Boolean(stated.add(text));
  return pages.map((page, index) => {
    const heads = new Set([...(index === 0 ? [] : tops[index]!), ...feet[index]!]);
    const isHeadingRow = (line: Line, at: number): boolean => {
      const next = page.lines.slice(at + 1, at + 3).find(({text}) => text !== '');
      const columns = line.text.split('\t').length;
      return (
        columns > 1 &&
        next?.text.split('\t').length === columns &&
        !heads.has(next) &&
        !/\d/.test(line.text)
      );
    };
    const moved = page.lines.filter(
      (line, at) =>
        heads.has(line) &&
        !FORM_NUMBER.test(line.text) &&
        !isHeadingRow(line, at) &&
        !isFirstStatement(line),
    );
    const lines = page.lines.filter(line => !moved.includes(line));
    return moved.length > 0 && lines.some(({text}) => text.trim() !== '')
      ? {...page, lines, margins: moved.map(({text}) => text)}
      : page;
  });
}

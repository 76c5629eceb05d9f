import type {WageLine} from './wage-lines';

/** Under half a character, and more than the jitter of a printed page. */
const SAME_INDENT_POINTS = 2.5;
/** The older layout wraps a name at this width, so a line that had room for the next word was not wrapped. */
const WRAPPED_AT = 25;
const SUBDIVISION = /^(group|class|zone|area|level|tier|grade)\b|^\(?(\d{1,2}|[a-z])[.)]\s/i;

type Heading = {text: string; indent: number};

const isDeeper = (line: {indent: number}, than: {indent: number}): boolean =>
  line.indent - than.indent > SAME_INDENT_POINTS;

const joined = (lines: {text: string}[]): string => lines.map(({text}) => text).join(' ');

/** Gives each row of one table its headings and its own name, outermost first. */
export type Namer = (lines: WageLine[]) => string[];

/** Since May 2026 every row spells out its headings. */
export const wholeNames = (): Namer => lines => [joined(lines)];

/** A heading holds for the rows that are indented under it. */
export function namesByIndent(): Namer {
  let open: Heading[] = [];
  return lines => {
    const runs: Heading[] = [];
    for (const line of lines) {
      const last = runs.at(-1);
      if (last && !isDeeper(line, last)) {
        last.text += ` ${line.text}`;
        last.indent = Math.min(last.indent, line.indent);
      } else {
        runs.push({text: line.text, indent: line.indent});
      }
    }
    const path = [...open.filter(heading => isDeeper(runs[0]!, heading)), ...runs];
    open = path.slice(0, -1);
    return path.map(({text}) => text);
  };
}

/** For a copy that has lost its indents. A heading then holds until a row names a craft that it does not. */
export function namesByWording(craftOf: (text: string) => string | null): Namer {
  let heading = '';
  return lines => {
    const end = lines.findIndex(({text}, at) => {
      const next = lines[at + 1]?.text;
      const hadRoom = next && `${text} ${next.split(' ')[0]}`.length <= WRAPPED_AT;
      return next && (text.endsWith(':') || SUBDIVISION.test(next) || hadRoom);
    });
    const first = joined(end < 0 ? lines : lines.slice(0, end + 1));
    const rest = end < 0 ? [] : [joined(lines.slice(end + 1))];
    const craft = SUBDIVISION.test(first) ? null : craftOf(first);
    if (heading && (craft === null || (end < 0 && craft === craftOf(heading)))) {
      return [heading, first, ...rest];
    }
    heading = end < 0 ? '' : first;
    return [first, ...rest];
  };
}

export const hasIndents = (lines: WageLine[]): boolean =>
  lines.some(line => isDeeper(line, lines[0]!) || isDeeper(lines[0]!, line));

/** A line of a Davis-Bacon table: "PAINTER.......$ 21.50    3%+5.53+a". */
export type RateLine = {
  label: string;
  /** How many characters stand before the dollar sign. */
  width: number;
  baseUsd: number | null;
  fringe: string;
  /** Marked ** for a rate under a federal minimum wage. */
  isMarked: boolean;
};

/** Outside these a figure is a daily rate or a misprint. */
const HOURLY_USD = {least: 3, most: 200};
const MOST_FRINGE_USD = 150;

/** The figures may be damaged, as in a scan. Such a line is still a row, with a blank for its rate. */
const FIGURES = /^\$\s*([\d@O][\d@OlI,.]{1,9})\s*(\*{0,3})\s*(.*)$/;
const WITH_DOLLAR_FRINGE = /\$\s*[\d.]+[\s*]+([\d.%]+\s*\+\s*)?\$\s?[\d.]+(\+[\w.%]+)*$/;
const FRINGE_LIKE = /^(?:[\d@.,%$+&*/\s]|(?<![a-z]{2})[a-z]){0,40}$/i;
/** Dots, or what a scan makes of them. */
const SCANNED_LEADER = /\.[.\s].*$/;

function withoutLeader(text: string): string {
  const label = text.replace(/[.…\s]+$/, '');
  const tail = SCANNED_LEADER.exec(label)?.[0] ?? '';
  return /^\.[.\s]{2,}[.\s\dacenosuvw-]*$/.test(tail) ? label.slice(0, -tail.length) : label;
}

export function readRateLine(text: string): RateLine | null {
  const width = WITH_DOLLAR_FRINGE.exec(text)?.index ?? text.lastIndexOf('$');
  const [, base = '', mark, fringe = ''] = FIGURES.exec(text.slice(Math.max(0, width))) ?? [];
  const before = text.slice(0, Math.max(0, width));
  const hasLeader = /[.…]$|\.\.|…/.test(before);
  // Prose has amounts too: "ZONE 3 - $3.15".
  const isRow = hasLeader
    ? /^\S+[.,]\S\S/.test(base)
    : /(\t|\s\s)$/.test(before) && /\d\.\d\d/.test(fringe);
  if (!base || !isRow || !(FRINGE_LIKE.test(fringe) || /\.\.\s?$/.test(before))) {
    return null;
  }
  const usd = /^\d{1,3}\.\d{2,3}$/.test(base) ? Number(base) : NaN;
  return {
    label: withoutLeader(before),
    width,
    baseUsd: usd >= HOURLY_USD.least && usd <= HOURLY_USD.most ? usd : null,
    fringe: fringe.replace(/[\s*]/g, ''),
    isMarked: Boolean(mark) || fringe.includes('**'),
  };
}

/** `usd` is null when the fringe cannot be read, or is given in a footnote alone. */
export function readFringe(
  written: string,
  baseUsd: number | null,
): {usd: number | null; footnotes: string[]} {
  const terms = written.split(/[+&]|,(?=[a-z])|(?<=\d)(?=[a-z]$)/i).filter(Boolean);
  const footnotes = terms.filter(term => /^[a-z]$/i.test(term)).map(term => term.toLowerCase());
  const amounts = terms
    .filter(term => !/^[a-z]$/i.test(term))
    .map(term => {
      const [, figure, percent] = /^\$?(\d{1,3}(?:\.\d{1,4})?|\.\d{1,4})(%?)$/.exec(term) ?? [];
      return percent ? (Number(figure) * (baseUsd ?? NaN)) / 100 : Number(figure);
    });
  const sum = amounts.reduce((total, amount) => total + amount, 0);
  const isKnown = sum <= MOST_FRINGE_USD && (amounts.length > 0 || footnotes.length === 0);
  // Determinations go to a tenth of a cent, and a percentage worked in is given to the cent.
  const places = written.includes('%') ? 100 : 10_000;
  return {usd: isKnown ? Math.round(sum * places + 1e-6) / places : null, footnotes};
}

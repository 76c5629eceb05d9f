import {pageOfText} from '../../src/text/pages';
import {readWages} from '../../src/wages/read-wages';

export const row = (label, base, fringe = '', width = 33) =>
  `${label.padEnd(width, '.')}$ ${base}     ${fringe}`;

export const table = (identifier, ...lines) =>
  [
    ` ${identifier} 01/01/2026`,
    '',
    '          Rates     Fringes',
    '',
    ...lines,
    '-'.repeat(64),
  ].join('\n');

/** An invented Davis-Bacon determination around these tables. */
export function determination(
  tables,
  {number = 'ZZ20260001', date = '01/02/2026', kind = 'Building'} = {},
) {
  return `"General Decision Number: ${number} ${date}

Superseded General Decision Number: ZZ20250001

State: Example

Construction Type: ${kind}

Counties: First, St. Second and
Third Counties in Example.

Modification Number     Publication Date
          0             01/01/2026
          1             ${date}

${tables.join('\n')}

WELDERS - Receive rate prescribed for craft performing
operation to which welding is incidental.

================================================================
 END OF GENERAL DECISION"`;
}

export async function read(...pages) {
  const source = page => ({documentId: 'file', name: 'File', page});
  return readWages(
    pages.map((text, at) => ({source: source(at + 1), lines: pageOfText(text).lines})),
  );
}

export const ratesIn = async (...pages) =>
  (await read(...pages)).determinations.flatMap(({rates}) => rates);

export const figures = rates =>
  rates.map(({name, baseUsd, fringeUsd}) => [name, baseUsd, fringeUsd]);

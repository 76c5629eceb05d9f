/** Where something stands on its page, in points from the top left. */
export type Box = {x: number; y: number; width: number; height: number};

/** `box` is left out where the format has no layout, as in a text file. */
export type Line = {text: string; box?: Box};

/** A filled field or a tick box of a form. */
export type Field = {label: string; value: string | boolean; box?: Box};

/** A page's lines in reading order, and its form's fields. */
export type PageContent = {lines: Line[]; fields: Field[]};

export const pageOfText = (text: string): PageContent => ({
  lines: text.split('\n').map(line => ({text: line})),
  fields: [],
});

/** A filled form keeps its values apart from the printed text, so they follow it, each with its label. */
export function textOfPage({lines, fields}: PageContent): string {
  const filled = fields.map(({label, value}) => (label ? `${label}: ${value}` : value));
  return [...lines.map(({text}) => text), ...filled].join('\n').trim();
}

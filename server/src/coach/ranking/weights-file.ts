import {readFileSync} from 'node:fs';
import {shippedFile} from '../../runtime/paths';
import type {Weights} from './ranker';

/** `sureFrom` is the line: an answer whose chance is lower is given as a guess. */
export type Fitted = Weights & {sureFrom: number; sureOnBidFrom?: number};

export const weightsPath = (name: string): string => shippedFile(`data/coach/${name}.weights`);

/** A line of JSON, and then a line for each feature: its name, a tab, and tags with their weights. */
export function writeFitted({features, ...head}: Fitted): string {
  const rows = [...features].map(([feature, row]) => `${feature}\t${row}`);
  return `${[JSON.stringify(head), ...rows.sort()].join('\n')}\n`;
}

export function readFitted(name: string): Fitted {
  const [head, ...rows] = readFileSync(weightsPath(name), 'utf8').trim().split(/\r?\n/);
  const features = new Map(rows.map(row => row.split('\t') as [string, string]));
  return {...JSON.parse(head!), features};
}

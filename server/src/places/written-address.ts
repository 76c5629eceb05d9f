import type {ZipPlace} from '@bidfinder/core/api/profile';
import {sentenceEnd} from '../text/sentences';
import {zipInAddress} from './place-fields';
import {isSameArea} from './towns';

const LABEL =
  /\b(?:place of performance|(?:project|work|job) (?:location|site|address))(?: is)?:? /gi;
const DESCRIPTION_READ = 6000;
const LONGEST_ADDRESS = 160;

/** The ZIP of the address that a text labels as the work site, unless it labels distant ones so. */
export function writtenWorkAddress(description: string): ZipPlace | undefined {
  const text = description.slice(0, DESCRIPTION_READ);
  const [first, ...others] = [...text.matchAll(LABEL)].flatMap(({0: label, index}) => {
    const start = index + label.length;
    return (
      zipInAddress(
        text.slice(start, Math.min(sentenceEnd(text, start), start + LONGEST_ADDRESS)),
      ) ?? []
    );
  });
  return first && others.every(other => isSameArea(first, other)) ? first : undefined;
}

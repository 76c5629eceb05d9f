import type {CoachSource} from '../api/coach';
import {describeSource} from '../documents/passages';

const OPENING_WORDS = 4;

function placeOf(source: CoachSource): string {
  if (source.kind === 'document') {
    return describeSource(source);
  }
  return source.kind === 'guide' ? `Guide: ${source.name}` : source.name;
}

/** A label for each source. Passages of one page are told apart by their opening words, or else by a number. */
export function labelSources(sources: CoachSource[]): string[] {
  const places = sources.map(placeOf);
  const labels = sources.map((source, index) => {
    const place = places[index]!;
    return source.kind === 'document' && places.indexOf(place) !== places.lastIndexOf(place)
      ? `${place}: “${source.quote.split(/\s+/, OPENING_WORDS).join(' ')}…”`
      : place;
  });
  return labels.map((label, index) => {
    const earlier = labels.slice(0, index).filter(other => other === label).length;
    return earlier > 0 ? `${label} (${earlier + 1})` : label;
  });
}

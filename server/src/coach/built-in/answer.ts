import type {CoachSource} from '@bidfinder/core/api/coach';
import type {Evidence, Reply} from '../evidence';
import {BONDS} from '../guide';

export function answerBuiltIn({job}: Evidence): Reply {
  const facts = Object.values(job?.facts ?? {}).flatMap((fact): CoachSource[] =>
    fact ? [{kind: 'document', ...fact.source, quote: fact.quote}] : [],
  );
  return {
    text: BONDS.text,
    sources: [...facts.slice(0, 2), {kind: 'guide', entryId: BONDS.id, name: BONDS.title}],
  };
}

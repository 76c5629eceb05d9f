import {sourceOfQuote, type Evidence, type Reply} from '../evidence';
import {sourcesOfEntry} from '../guide';

export function answerBuiltIn({guide, pinned}: Evidence): Reply {
  const entry = guide[0]?.item;
  const facts = Object.values(pinned?.bid.facts ?? {}).flatMap(fact =>
    fact ? [sourceOfQuote(fact)] : [],
  );
  return {
    text: entry?.text ?? 'I do not know that.',
    sources: [...facts.slice(0, 2), ...(entry ? sourcesOfEntry(entry) : [])],
  };
}

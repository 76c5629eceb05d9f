import {VERIFY_REMINDER} from '@bidfinder/core/coach/coach';
import {splitSentences} from '../../text/sentences';
import {takeCitations} from './citations';
import {LONGEST_ANSWER} from './completion';

/**
 * The start of an unfinished answer that may be shown: its whole sentences, without citations, up to the first
 * that `isSupported` refuses. That one waits for the finished answer, which carries the warning.
 */
export function checkedSoFar(written: string, isSupported: (sentence: string) => boolean): string {
  const {text} = takeCitations(
    written.slice(0, LONGEST_ANSWER).replaceAll(VERIFY_REMINDER, ''),
    [],
  );
  let end = 0;
  for (const sentence of text.split('\n').flatMap(splitSentences).slice(0, -1)) {
    if (!isSupported(sentence)) {
      break;
    }
    end = text.indexOf(sentence, end) + sentence.length;
  }
  return text.slice(0, end);
}

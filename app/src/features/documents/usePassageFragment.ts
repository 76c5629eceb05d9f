import {passageFragment, type Passage} from '@bidfinder/core/documents/passages';
import {useState} from 'react';

/** The viewer's fragment for a passage. It differs for each new passage object, even one with the same words. */
export function usePassageFragment(passage: Passage | null): string {
  const [last, setLast] = useState({passage, visit: 0});
  if (last.passage !== passage) {
    setLast({passage, visit: last.visit + 1});
  }
  return passageFragment(last.passage ?? {page: null, quote: ''}, last.visit);
}

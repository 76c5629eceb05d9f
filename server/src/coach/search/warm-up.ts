import {lazily} from '../data-files';
import {allEntries} from '../guide';
import {findBidTopics} from './bid-topics';
import {searchGuide} from './guide-search';
import {searchPackage} from './package-search';
import {toPackage} from './passages';

/** Reads the word lists and searches the guide as if it were a bid, so that the first question waits for neither. */
export const warmUp = lazily(() => {
  const question = 'when do I submit a bond for the site visit';
  const source = {documentId: 'guide', name: 'Guide', page: null};
  searchGuide(question);
  findBidTopics([question]);
  return searchPackage(toPackage(allEntries().map(({text}) => ({source, text}))), question);
});

import type {BidDocument} from '@bidfinder/core/api/documents';
import type {Passage} from '@bidfinder/core/documents/passages';
import ScanText from 'lucide-react-native/icons/scan-text';
import {useState, type ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {SERVER_URL} from '../../../constants/buildSettings';
import {DOCUMENT_STATE_WORDS} from '../../../features/documents/documentStates';
import {usePassageFragment} from '../../../features/documents/usePassageFragment';
import {useOnline} from '../../../hooks/useOnline';
import {countOf} from '../../../utils/plural';
import {Banner} from '../../ui/Banner';
import {NeedsConnection} from './NeedsConnection';
import {UnshownDocument} from './UnshownDocument';
import {ViewerFrame} from './ViewerFrame';

type Props = {noticeId: string; document: BidDocument; passage: Passage | null};

function cautionFor({state, skippedPages}: BidDocument): string | null {
  if (state !== 'ready') {
    const {title, message} = DOCUMENT_STATE_WORDS[state];
    return `${title}. ${message}`;
  }
  return skippedPages
    ? `The facts and the Coach leave out ${countOf(skippedPages, 'page')} with no readable text.`
    : null;
}

export function AttachmentView({noticeId, document, passage}: Props): ReactElement {
  const online = useOnline();
  const fragment = usePassageFragment(passage);
  // A document that is open stays open when the signal drops.
  const [opened, setOpened] = useState(false);
  if (online && document.viewerPath && !opened) {
    setOpened(true);
  }

  if (!opened || !document.viewerPath) {
    return (
      <ScrollView>
        {online ? <UnshownDocument noticeId={noticeId} document={document} /> : <NeedsConnection />}
      </ScrollView>
    );
  }
  const caution = cautionFor(document);
  return (
    <>
      {caution && <Banner icon={ScanText} message={caution} />}
      <ViewerFrame
        title={document.name}
        url={SERVER_URL + document.viewerPath}
        fragment={fragment}
      />
    </>
  );
}

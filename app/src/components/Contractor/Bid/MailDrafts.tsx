import type {Situation} from '@bidfinder/core/bids/known-bid';
import {describeRecipient, DRAFT_LABELS, draftLink} from '@bidfinder/core/bids/mail-draft-words';
import {draftsFor} from '@bidfinder/core/bids/mail-drafts';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import type {ReactElement} from 'react';
import {useContractor} from '../../../features/profile/contractor';
import {openExternal} from '../../../utils/openExternal';
import {Card} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {Txt} from '../../ui/Txt';

type Props = {situation: Situation};

export function MailDrafts({situation: {bid, now, zone}}: Props): ReactElement | null {
  const contractor = useContractor();
  const drafts = draftsFor(bid, now, zone);
  return drafts.length === 0 ? null : (
    <Card title="Write to the buyer">
      {drafts.map(draft => (
        <ListRow
          key={draft.kind}
          icon={MailPlus}
          title={DRAFT_LABELS[draft.kind]}
          detail={describeRecipient(draft)}
          onPress={() => openExternal(draftLink(draft, bid, contractor))}
        />
      ))}
      <Txt kind="caption" ink="muted">
        Each opens a draft in your mail app, for you to finish and send.
      </Txt>
    </Card>
  );
}

import type {Amendment} from '@bidfinder/core/api/bids';
import {describeAmendment} from '@bidfinder/core/bids/amendment-words';
import {countOf} from '@bidfinder/core/units/counts';
import {inZone} from '@bidfinder/core/units/time';
import FileDiff from 'lucide-react-native/icons/file-diff';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../ui/Card';
import {TextLink} from '../../ui/TextLink';
import {Txt} from '../../ui/Txt';

type Props = {amendments: Amendment[]; zone: string};

const SHOWN_AT_FIRST = 3;

export function Amendments({amendments, zone}: Props): ReactElement {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const hidden = amendments.length - shown;
  return (
    <Card title="What changed" icon={FileDiff} tone="amber">
      {amendments.slice(0, shown).map(amendment => (
        <View key={amendment.noticeId}>
          <Txt kind="caption" ink="muted">
            {inZone(amendment.postedAt, zone).format('MMM D, YYYY')}
          </Txt>
          <Txt kind="small">{describeAmendment(amendment, zone).join(' ')}</Txt>
        </View>
      ))}
      {hidden > 0 && (
        <TextLink
          label={`Show ${countOf(hidden, 'earlier change')}`}
          onPress={() => setShown(Infinity)}
        />
      )}
    </Card>
  );
}

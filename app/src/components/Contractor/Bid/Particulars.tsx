import type {Situation} from '@bidfinder/core/bids/known-bid';
import {describePlace, LOCATION_NOT_STATED} from '@bidfinder/core/places/place-words';
import {inZone} from '@bidfinder/core/units/time';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../ui/Card';
import {Txt} from '../../ui/Txt';

type Props = {situation: Situation; address: string | null | undefined};

export function Particulars({situation: {bid, zone}, address}: Props): ReactElement {
  const town = [describePlace(bid), bid.popZip].filter(Boolean).join(' ');
  const fields = {
    'Place of performance': [address, town].filter(Boolean).join('\n') || LOCATION_NOT_STATED,
    'Full title': bid.title,
    'Solicitation number': bid.solicitationNumber,
    'Industry code (NAICS)': bid.naicsCode,
    'First posted': inZone(bid.firstPostedAt, zone).format('MMM D, YYYY'),
  };
  return (
    <Card title="About this notice">
      {Object.entries(fields).map(([label, value]) => (
        <View key={label}>
          <Txt kind="caption" ink="muted">
            {label}
          </Txt>
          <Txt kind="small" selectable>
            {value || 'Not stated'}
          </Txt>
        </View>
      ))}
    </Card>
  );
}

import type {Worksheet} from '@bidfinder/core/api/worksheets';
import type {Situation} from '@bidfinder/core/bids/known-bid';
import {standingOf} from '@bidfinder/core/pricing/checks';
import {
  describeBondStanding,
  formatCents,
  RANGE_WORDS,
  worksheetAsCsv,
  worksheetAsText,
} from '@bidfinder/core/pricing/worksheet-words';
import {formatRange, formatUsd} from '@bidfinder/core/units/money';
import {useNavigation} from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Share2 from 'lucide-react-native/icons/share-2';
import Sheet from 'lucide-react-native/icons/sheet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {shareCsv} from '../../../features/price/shareCsv';
import {shareText} from '../../../features/scorecards/shareText';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';

type Props = {sheet: Worksheet; totalCents: number; situation: Situation};

export function TotalCard({sheet, totalCents, situation: {bid, capacityUsd}}: Props): ReactElement {
  const navigation = useNavigation();
  const standing = totalCents > 0 ? standingOf(totalCents / 100, bid, capacityUsd) : null;
  return (
    <Card title={`Your price: ${formatCents(totalCents)}`}>
      <ListRow
        icon={Banknote}
        tone={standing?.range && standing.range !== 'within' ? 'amber' : 'green'}
        label="The buyer's range"
        title={formatRange({lowUsd: bid.valueLowUsd, highUsd: bid.valueHighUsd})}
        detail={standing?.range ? RANGE_WORDS[standing.range] : undefined}
      />
      <ListRow
        icon={ShieldCheck}
        tone={standing?.overLimitUsd ? 'red' : 'blue'}
        label="Your bonding limit"
        title={capacityUsd === null ? 'Not set' : formatUsd(capacityUsd)}
        detail={standing ? describeBondStanding(standing) : undefined}
        onPress={() => navigation.navigate('EditProfile')}
      />
      {standing && (
        <>
          <Button
            look="outline"
            icon={Share2}
            label="Share as text"
            onPress={() => shareText(worksheetAsText(sheet, bid))}
          />
          <Button
            look="outline"
            icon={Sheet}
            label="Share as CSV"
            onPress={() => shareCsv('price-worksheet.csv', worksheetAsCsv(sheet, bid))}
          />
        </>
      )}
    </Card>
  );
}

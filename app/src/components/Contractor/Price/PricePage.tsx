import type {WageRate} from '@bidfinder/core/api/wages';
import type {Situation} from '@bidfinder/core/bids/known-bid';
import {sumsOf} from '@bidfinder/core/pricing/sums';
import {hasRoomForCrew, withCrew} from '@bidfinder/core/pricing/worksheet';
import {describeUnreadable, formatCents} from '@bidfinder/core/pricing/worksheet-words';
import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import {useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {v4 as uuid} from 'uuid';
import {corners, palette} from '../../../constants/theme';
import {useWages} from '../../../features/price/wagesApi';
import {useWorksheet} from '../../../features/price/worksheetApi';
import {PRICE_TABS, type PriceTab, type ScreenProps} from '../../../types/routes';
import {textScale} from '../../../utils/textScale';
import {showFailure} from '../../../utils/toasts';
import {Banner} from '../../ui/Banner';
import {Page} from '../../ui/Page';
import {SegmentedTabs} from '../../ui/SegmentedTabs';
import {TopBar} from '../../ui/TopBar';
import {Txt} from '../../ui/Txt';
import {Waiting} from '../../ui/Waiting';
import {SimilarAwards} from '../Awards/SimilarAwards';
import {Wages} from './Wages';
import {WorksheetForm} from './WorksheetForm';

type Props = {situation: Situation; firstTab: PriceTab};

/** On a shorter screen, or with large text, the tabs and the total scroll away with the page. */
const ROOM_FOR_FIXED_BARS = 540;

export function PricePage({situation, firstTab}: Props): ReactElement {
  const {bid} = situation;
  const navigation = useNavigation<ScreenProps<'Price'>['navigation']>();
  const [tab, setTab] = useState(firstTab);
  const wages = useWages(bid);
  const worksheet = useWorksheet(bid);
  const hasRoom = useWindowDimensions().height / textScale() >= ROOM_FOR_FIXED_BARS;
  const sums = sumsOf(worksheet.sheet);

  function addRow(rate?: WageRate): void {
    if (hasRoomForCrew(worksheet.sheet)) {
      worksheet.change(sheet => withCrew(sheet, uuid(), rate));
    } else {
      showFailure('The worksheet is full. Remove a row first.');
    }
    setTab('Worksheet');
  }

  const tabs = <SegmentedTabs tabs={PRICE_TABS} current={tab} onChange={setTab} />;
  const header = (
    <>
      <TopBar title="What should I charge?" />
      {hasRoom && tabs}
    </>
  );
  const total = (
    <View style={styles.total}>
      <Txt kind="strong" ink="onAccent">
        Total {formatCents(sums.total)}
      </Txt>
      {sums.unreadable > 0 && (
        <Txt kind="caption" ink="onAccent">
          {describeUnreadable(sums.unreadable)}
        </Txt>
      )}
    </View>
  );
  return (
    <Page header={header} footer={tab === 'Worksheet' && hasRoom && total} scrollKey={tab}>
      {!hasRoom && tabs}
      {!hasRoom && tab === 'Worksheet' && total}
      <Txt kind="smallStrong" numberOfLines={2}>
        {bid.title}
      </Txt>
      {bid.sample && tab !== 'Past awards' && (
        <Banner
          icon={FlaskConical}
          tone="blue"
          message="Sample bid: its wage rates are invented."
        />
      )}
      {tab === 'Wages' && wages.data && wages.isError && (
        <Banner
          icon={CloudOff}
          message="Couldn't refresh. An amendment may have changed the wage rates."
        />
      )}
      {tab === 'Wages' &&
        (wages.data ? (
          <Wages
            noticeId={bid.noticeId}
            wages={wages.data}
            onOpen={passage => navigation.push('Bid', {noticeId: bid.noticeId, passage})}
            onAdd={addRow}
          />
        ) : (
          <Waiting query={wages} />
        ))}
      {tab === 'Past awards' && <SimilarAwards bid={bid} />}
      {tab === 'Worksheet' && (
        <WorksheetForm
          {...worksheet}
          sums={sums}
          situation={situation}
          wages={wages.data}
          onPickRate={() => setTab('Wages')}
          onAddRow={() => addRow()}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  total: {
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: corners.button,
    backgroundColor: palette.accent,
  },
});

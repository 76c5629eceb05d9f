import type {Situation} from '@bidfinder/core/bids/known-bid';
import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {corners, headerShadow, PAGE_MARGIN, palette} from '../../../constants/theme';
import {setSaved, useSavedBids} from '../../../features/saved/savedApi';
import {Button} from '../../ui/Button';
import {IconButton} from '../../ui/IconButton';
import {Txt} from '../../ui/Txt';
import {BidHeading} from './BidHeading';
import type {BidLayout} from './bidLayout';
import {SolicitationButton} from './SolicitationButton';

type Props = BidLayout & {situation: Situation};

export const BidHeader = memo(function Header({situation, columns, short}: Props): ReactElement {
  const navigation = useNavigation();
  const {bid} = situation;
  const saved = useSavedBids().some(({jobId}) => jobId === bid.jobId);
  const save = {label: saved ? 'Saved' : 'Save bid', onPress: () => setSaved(bid, !saved)};
  const broad = columns > 1;
  const roomy = broad && !short;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={[styles.header, broad && styles.rounded]}>
      <View style={[styles.bar, broad && styles.broadBar, roomy && styles.roomyBar]}>
        <IconButton icon={ArrowLeft} label="Back" onPress={() => navigation.goBack()} />
        <View style={styles.words}>
          {roomy ? (
            <BidHeading situation={situation} titleLines={2} broad />
          ) : (
            <Txt kind="label" numberOfLines={1}>
              {short ? bid.title : 'Bid'}
            </Txt>
          )}
        </View>
        {columns === 3 ? (
          <Button look="outline" icon={saved ? BookmarkCheck : Bookmark} {...save} />
        ) : (
          <IconButton icon={Bookmark} filled={saved} {...save} />
        )}
        {broad && <SolicitationButton url={bid.solicitationUrl} />}
      </View>
      {!broad && !short && (
        <View style={styles.below}>
          <BidHeading situation={situation} titleLines={2} />
        </View>
      )}
    </SafeAreaView>
  );
});

const styles = StyleSheet.create({
  header: {backgroundColor: palette.card},
  rounded: {
    ...headerShadow,
    borderBottomLeftRadius: corners.header,
    borderBottomRightRadius: corners.header,
  },
  bar: {flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: 8},
  broadBar: {gap: 10, paddingLeft: 12, paddingRight: PAGE_MARGIN, paddingVertical: 4},
  roomyBar: {paddingVertical: 14},
  words: {flex: 1},
  below: {paddingHorizontal: PAGE_MARGIN, paddingBottom: 12},
});

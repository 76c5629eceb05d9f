import {countOf} from '@bidfinder/core/units/counts';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useContractor} from '../../../features/profile/contractor';
import {textScale} from '../../../utils/textScale';
import {IconButton} from '../../ui/IconButton';
import {TabHeader} from '../../ui/TabHeader';
import {UpdatesBell} from '../Updates/UpdatesBell';

type Props = {
  title: string;
  /** Set while only saved bids show. */
  savedCount: number | null;
  onToggleSaved: () => void;
  children: ReactNode;
};

/** Large text needs the width of the second button. */
const STACKED_FROM_SCALE = 1.3;

export function ListHeading({title, savedCount, onToggleSaved, children}: Props): ReactElement {
  const {city, state, radiusMiles} = useContractor();
  const savedOnly = savedCount !== null;
  const range = radiusMiles === null ? 'at any distance from' : `within ${radiusMiles} miles of`;
  return (
    <TabHeader
      title={savedOnly ? countOf(savedCount, 'saved bid') : title}
      subtitle={
        savedOnly ? 'kept on this device for offline use' : `${range} ${city},\u00a0${state}`
      }
      aside={
        <View style={textScale() < STACKED_FROM_SCALE && styles.sideBySide}>
          <UpdatesBell />
          <IconButton
            icon={Bookmark}
            ink="onAccent"
            filled={savedOnly}
            label={savedOnly ? 'Show all bids' : 'Show saved bids'}
            onPress={onToggleSaved}
          />
        </View>
      }>
      {children}
    </TabHeader>
  );
}

const styles = StyleSheet.create({sideBySide: {flexDirection: 'row'}});

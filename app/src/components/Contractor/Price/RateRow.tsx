import type {WageRate} from '@bidfinder/core/api/wages';
import {describeSource} from '@bidfinder/core/documents/passages';
import {describeFringe, describeRate} from '@bidfinder/core/pricing/wage-words';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette} from '../../../constants/theme';
import {IconButton} from '../../ui/IconButton';
import {Touchable} from '../../ui/Touchable';
import {Txt} from '../../ui/Txt';

type Props = {
  rate: WageRate;
  /** Which determination it is from, when there are several. */
  from?: string;
  onOpen: () => void;
  onAdd: () => void;
};

export function RateRow({rate, from, onOpen, onAdd}: Props): ReactElement {
  const details = [
    rate.appliesTo && `Only for: ${rate.appliesTo}`,
    describeFringe(rate),
    rate.note,
  ];
  return (
    <View style={styles.row}>
      <Touchable onPress={onOpen} style={styles.words}>
        {!!from && (
          <Txt kind="caption" ink="muted">
            {from}
          </Txt>
        )}
        <Txt kind="smallLabel">{rate.name}</Txt>
        <Txt kind="strong">{describeRate(rate)}</Txt>
        {details.filter(Boolean).map(detail => (
          <Txt key={detail} kind="caption" ink="muted" numberOfLines={4}>
            {detail}
          </Txt>
        ))}
        <Txt kind="captionLabel" ink="blue">
          {describeSource(rate.source)}
        </Txt>
      </Touchable>
      <IconButton icon={CirclePlus} label={`Add ${rate.name} to the worksheet`} onPress={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  words: {flex: 1, gap: 1},
});

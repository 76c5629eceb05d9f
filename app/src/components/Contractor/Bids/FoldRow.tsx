import type {Fold} from '@bidfinder/core/bids/list';
import {describeFold} from '@bidfinder/core/bids/list-words';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {corners, palette} from '../../../constants/theme';
import {TextLink} from '../../ui/TextLink';
import {Touchable} from '../../ui/Touchable';
import {Txt} from '../../ui/Txt';

type Props = {
  fold: Fold;
  count: number;
  open: boolean;
  onToggle: () => void;
  onChooseCertifications: () => void;
};

export function FoldRow({
  fold,
  count,
  open,
  onToggle,
  onChooseCertifications,
}: Props): ReactElement {
  const {label, detail} = describeFold(fold, count);
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <View style={styles.fold}>
      <Touchable aria-expanded={open} onPress={onToggle} style={styles.row}>
        <View style={styles.words}>
          <Txt kind="smallStrong">{label}</Txt>
          <Txt kind="caption" ink="muted">
            {detail}
          </Txt>
        </View>
        <Chevron size={20} color={palette.muted} />
      </Touchable>
      {open && fold === 'uncertified' && (
        <TextLink
          label="Change your certifications"
          onPress={onChooseCertifications}
          style={styles.link}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fold: {
    marginBottom: 12,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: corners.card,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 10},
  words: {flex: 1},
  link: {marginTop: -8},
});

import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {corners, tones, type Tone} from '../../constants/theme';
import {Announcement} from './Announcement';
import {TextLink} from './TextLink';

type Props = {
  message: string;
  icon: LucideIcon;
  tone?: Tone;
  action?: {label: string; onPress: () => void};
};

export function Banner({message, icon: Icon, tone = 'amber', action}: Props): ReactElement {
  return (
    <View style={[styles.banner, {backgroundColor: tones[tone].tint}]}>
      <Icon size={18} color={tones[tone].ink} />
      <Announcement kind="captionLabel" ink={tone} style={styles.message}>
        {message}
      </Announcement>
      {action && (
        <TextLink label={action.label} onPress={() => action.onPress()} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: corners.field,
  },
  message: {flex: 1, paddingVertical: 8},
  action: {alignSelf: 'center'},
});

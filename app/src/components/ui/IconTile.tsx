import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {corners, tones, type Tone} from '../../constants/theme';

type Props = {icon: LucideIcon; tone: Tone; size?: number};

export function IconTile({icon: Icon, tone, size = 36}: Props): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.tile, {width: size, height: size, backgroundColor: tones[tone].tint}]}>
      <Icon size={Math.round(size * 0.55)} color={tones[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {borderRadius: corners.tile, alignItems: 'center', justifyContent: 'center'},
});

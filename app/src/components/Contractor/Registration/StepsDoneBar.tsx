import {STEP_COUNT, type RegistrationProgress} from '@bidfinder/core/profile/registration';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {palette, TOUCH_TARGET} from '../../../constants/theme';
import {Txt} from '../../ui/Txt';

type Props = {progress: RegistrationProgress};

const HEIGHT = 10;

export function StepsDoneBar({progress: {done, label}}: Props): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Steps done"
      aria-valuemin={0}
      aria-valuemax={STEP_COUNT}
      aria-valuenow={done}
      aria-valuetext={label.replace('/', ' of ')}
      style={styles.row}>
      <View style={styles.track}>
        <Svg width="100%" height={HEIGHT}>
          <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={palette.line} />
          <Rect
            width={`${(100 * done) / STEP_COUNT}%`}
            height={HEIGHT}
            rx={HEIGHT / 2}
            fill={palette.accent}
          />
        </Svg>
      </View>
      <Txt kind="strong">{label}</Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 4,
    paddingBottom: 6,
  },
  track: {flex: 1},
});

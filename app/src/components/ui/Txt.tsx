import type {ComponentRef, ReactElement, Ref} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {palette, tones, typeScale, type Tone} from '../../constants/theme';

export type Ink = Tone | 'ink' | 'muted' | 'onAccent' | 'onDark';

type Props = TextProps & {
  kind?: keyof typeof typeScale;
  ink?: Ink;
  ref?: Ref<ComponentRef<typeof Text>>;
};

const INKS: Record<Ink, string> = {
  ...palette,
  green: tones.green.ink,
  red: tones.red.ink,
  amber: tones.amber.ink,
  blue: tones.blue.ink,
  grey: tones.grey.ink,
};

export const colorOf = (ink: Ink): string => INKS[ink];

/** All text goes through here, for the typeface and the scale. */
export function Txt({kind = 'body', ink = 'ink', style, ...rest}: Props): ReactElement {
  return (
    <Text maxFontSizeMultiplier={2} style={[kindStyles[kind], inkStyles[ink], style]} {...rest} />
  );
}

const kindStyles = StyleSheet.create(typeScale);
const inkStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(INKS).map(([ink, color]) => [ink, {color}])),
);

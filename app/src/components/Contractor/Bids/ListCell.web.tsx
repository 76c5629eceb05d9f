import type {ReactElement} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';

type Props = ViewProps & {index: number};

/** The list reuses its cells out of order, so each tells the keyboard and screen readers where it stands. */
export function ListCell({index, style, ...rest}: Props): ReactElement {
  const place = {readingOrder: String(index)} as ViewStyle;
  return <View style={[style, place]} {...rest} />;
}

import {useLayoutEffect, useRef, type ReactElement} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';

type Props = ViewProps & {index: number};

/** The list reuses its cells out of order, so each tells the keyboard and screen readers where it stands. */
export function ListCell({index, style, onLayout, ...rest}: Props): ReactElement {
  // A browser reports a size late. By then the list may be shorter, and an old index would throw.
  const report = useRef<Props['onLayout']>(undefined);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  const place = {readingOrder: String(index)} as ViewStyle;
  return <View style={[style, place]} onLayout={event => report.current?.(event)} {...rest} />;
}

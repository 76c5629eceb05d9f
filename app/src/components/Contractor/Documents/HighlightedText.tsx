import {splitAtSpans, type Span} from '@bidfinder/core/documents/passages';
import {useEffect, useMemo, useRef, type ComponentRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet, Text, View, type NativeScrollEvent} from 'react-native';
import {corners, palette, tones} from '../../../constants/theme';
import {paragraphsOf, withinParagraph} from '../../../features/documents/paragraphs';
import {Txt} from '../../ui/Txt';

type Props = {
  text: string;
  spans: Span[];
  /** The one of `spans` to scroll to. Each new object scrolls again. */
  focus: Span | undefined;
  stressFocus: boolean;
};

const ROOM_ABOVE_FOCUS = 90;

export function HighlightedText({text, spans, focus, stressFocus}: Props): ReactElement {
  const paragraphs = useMemo(() => paragraphsOf(text), [text]);
  const focused = focus && paragraphs.find(({end}) => end > focus.start);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const sheet = useRef<ComponentRef<typeof View>>(null);
  const focusedText = useRef<ComponentRef<typeof Text>>(null);
  const place = useRef({share: 0, height: 0});
  const revealed = useRef<Span>(undefined);

  /** Text inside text cannot be measured, so the place is worked out from its paragraph. */
  function revealFocus(): void {
    if (!focus || !focused || !sheet.current || revealed.current === focus) {
      return;
    }
    focusedText.current?.measureLayout(sheet.current, (_x, top, _width, height) => {
      // A hidden pane has no height, and tries again when it is laid out.
      if (height > 0) {
        revealed.current = focus;
        const share = (focus.start - focused.start) / (focused.end - focused.start);
        const y = Math.max(top + share * height - ROOM_ABOVE_FOCUS, 0);
        scroller.current?.scrollTo({y, animated: false});
      }
    });
  }
  useEffect(revealFocus, [focus, focused]);

  /** Turning the device wraps the lines anew, and scrolls before it says so. */
  function notePlace({contentOffset, contentSize}: NativeScrollEvent): void {
    if (Math.abs(contentSize.height - place.current.height) < 1) {
      place.current.share = contentOffset.y / contentSize.height;
    }
  }

  function keepPlace(_width: number, height: number): void {
    if (height > 0 && place.current.height > 0) {
      scroller.current?.scrollTo({y: place.current.share * height, animated: false});
    }
    place.current.height = height || place.current.height;
  }

  function piecesOf(paragraph: Span): (ReactElement | string)[] {
    const here = spans.filter(span => withinParagraph(span, paragraph));
    const parts = here.flatMap(span => withinParagraph(span, paragraph) ?? []);
    return splitAtSpans(text.slice(paragraph.start, paragraph.end), parts).map(
      ({text: words, mark}) =>
        mark === null ? (
          words
        ) : (
          <Text
            key={mark}
            testID="marked"
            style={stressFocus && here[mark] === focus ? styles.stressed : styles.marked}>
            {words}
          </Text>
        ),
    );
  }

  return (
    <ScrollView
      ref={scroller}
      role="region"
      aria-label="Notice text"
      tabIndex={0}
      style={styles.frame}
      scrollEventThrottle={100}
      onScroll={({nativeEvent}) => notePlace(nativeEvent)}
      onContentSizeChange={keepPlace}
      onLayout={revealFocus}>
      <View ref={sheet} collapsable={false} style={styles.sheet}>
        {paragraphs.map(paragraph => (
          <Txt key={paragraph.start} ref={paragraph === focused ? focusedText : null} selectable>
            {piecesOf(paragraph)}
          </Txt>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, borderWidth: 1, borderColor: palette.line, borderRadius: corners.tile},
  sheet: {gap: 12, padding: 16},
  marked: {backgroundColor: tones.amber.tint},
  stressed: {backgroundColor: palette.accent, color: palette.onAccent},
});

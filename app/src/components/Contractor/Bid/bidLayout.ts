import {useEffect, useState} from 'react';
import {Keyboard, useWindowDimensions} from 'react-native';
import {textScale} from '../../../utils/textScale';

export type BidLayout = {
  /** How many panes stand side by side. */
  columns: 1 | 2 | 3;
  /** Height is scarce, so the title and its facts scroll with the overview. */
  short: boolean;
};

const TWO_COLUMNS_FROM = 720;
const THREE_COLUMNS_FROM = 1020;
const SHORT_BELOW = 640;

function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return shown;
}

export function useBidLayout(): BidLayout {
  const {width, height} = useWindowDimensions();
  const typing = useKeyboardShown();
  // Larger text needs more room, though margins and icons do not grow with it.
  const growth = (1 + Math.max(1, textScale())) / 2;
  const room = width / growth;
  return {
    columns: room >= THREE_COLUMNS_FROM ? 3 : room >= TWO_COLUMNS_FROM ? 2 : 1,
    short: typing || height / growth < SHORT_BELOW,
  };
}

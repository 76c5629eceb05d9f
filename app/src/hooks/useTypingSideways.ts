import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

const ROOM_FOR_HEADER_AND_FIELD = 250;

/** Whether an iPhone's keyboard leaves only a strip of the screen. Android then opens its own full-screen editor. */
export function useTypingSideways(): boolean {
  const [sideways, setSideways] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardWillShow', ({endCoordinates: {screenY}}) =>
        setSideways(screenY > 0 && screenY < ROOM_FOR_HEADER_AND_FIELD),
      ),
      Keyboard.addListener('keyboardWillHide', () => setSideways(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return sideways;
}

import {Linking} from 'react-native';
import {showFailure} from './toasts';

/** Links come from notices and advisers, so only web, calendar, mail and phone links are followed. */
export async function openExternal(url: string): Promise<void> {
  const opened =
    /^(https?|webcal|mailto|tel):/i.test(url) &&
    (await Linking.openURL(url).then(
      () => true,
      () => false,
    ));
  if (!opened) {
    showFailure('This device could not open that link.');
  }
}

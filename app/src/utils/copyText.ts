import Clipboard from '@react-native-clipboard/clipboard';
import {showSuccess} from './toasts';

export async function copyText(text: string): Promise<void> {
  Clipboard.setString(text);
  showSuccess('Copied');
}

import {Share} from 'react-native';
import {showFailure} from '../../utils/toasts';

export async function shareText(message: string): Promise<void> {
  await Share.share({message}).catch(() => showFailure('This device could not share that.'));
}

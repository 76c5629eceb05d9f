import {Share} from 'react-native';
import {copyText} from '../../utils/copyText';

/** Many desktop browsers have no share sheet, so there the text is copied. */
export async function shareText(message: string): Promise<void> {
  await Share.share({message}).catch((error: Error) =>
    error.name === 'AbortError' ? undefined : copyText(message),
  );
}

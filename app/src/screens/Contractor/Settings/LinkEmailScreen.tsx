import type {ReactElement} from 'react';
import {EmailProofPage} from '../../../components/Account/EmailProofPage';
import type {ScreenProps} from '../../../types/routes';
import {showSuccess} from '../../../utils/toasts';

export function LinkEmailScreen({navigation}: ScreenProps<'LinkEmail'>): ReactElement {
  return (
    <EmailProofPage
      title="Link an email"
      why="With an email you can sign in on another device, or after losing this one. If you have linked it before, what is on this device is added to that profile."
      onLinked={({role}) => {
        showSuccess('Your email is linked.');
        // An adviser's address takes the app to the console.
        if (role === 'contractor') {
          navigation.goBack();
        }
      }}
    />
  );
}

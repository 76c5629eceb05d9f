import type {ReactElement} from 'react';
import {EmailProofPage} from '../../../components/Account/EmailProofPage';
import {setPreference} from '../../../features/profile/profileApi';
import type {ScreenProps} from '../../../types/routes';
import {showSuccess} from '../../../utils/toasts';

export function MailAddressScreen({navigation}: ScreenProps<'MailAddress'>): ReactElement {
  return (
    <EmailProofPage
      title="Updates by mail"
      why="New jobs show under the bell in any case. Give an email, and we also send them to you, with changes to your saved bids: at most one mail a day. The address also lets you sign in on another device."
      onLinked={({role}) => {
        // An adviser's address takes the app to the console.
        if (role === 'contractor') {
          void setPreference('emailUpdates', true);
          showSuccess('We will email your updates.');
          navigation.goBack();
        }
      }}
    />
  );
}

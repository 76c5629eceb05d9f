import type {Profile} from '@bidfinder/core/api/profile';
import type {ReactElement} from 'react';
import {EmailProofPage} from '../../components/Account/EmailProofPage';
import {isSetUp} from '../../features/profile/contractor';
import type {ScreenProps} from '../../types/routes';
import {showSuccess} from '../../utils/toasts';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>): ReactElement {
  // Any other profile takes the app to its own screens.
  function finishSetUp(profile: Profile, asGuest: boolean): void {
    if (!asGuest && profile.role === 'contractor' && !isSetUp(profile)) {
      showSuccess('Signed in. Nothing is saved under this email yet, so pick your trade and ZIP.');
      navigation.goBack();
    }
  }
  return (
    <EmailProofPage
      title="Sign in"
      why="Enter the email that you linked on another device, or your adviser email. There is no password."
      onLinked={finishSetUp}
    />
  );
}

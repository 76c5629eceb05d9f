import {useState, type ReactElement} from 'react';
import {EmailProofPage} from '../../../components/Account/EmailProofPage';
import {useContractor} from '../../../features/profile/contractor';
import type {ScreenProps} from '../../../types/routes';
import {showSuccess} from '../../../utils/toasts';

const WORDS = {
  link: {
    title: 'Link an email',
    why: 'With an email you can sign in on another device, or after losing this one. If you have linked it before, we ask what to do with what is on this device.',
    done: 'Your email is linked.',
  },
  change: {
    title: 'Change email',
    why: 'Enter the new address. Your data and your devices stay as they are, and the old address no longer signs in.',
    done: 'Your email is changed.',
  },
};

export function LinkEmailScreen({navigation}: ScreenProps<'LinkEmail'>): ReactElement {
  const [changing] = useState(useContractor().email !== null);
  const {done, ...words} = changing ? WORDS.change : WORDS.link;
  return (
    <EmailProofPage
      {...words}
      changing={changing}
      onLinked={({role}, asGuest) => {
        showSuccess(asGuest ? 'You are signed in.' : done);
        // An adviser's address takes the app to the console, and a guest starts on a screen of their own.
        if (role === 'contractor' && !asGuest) {
          navigation.goBack();
        }
      }}
    />
  );
}

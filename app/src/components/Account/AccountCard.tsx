import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {signOut} from '../../features/account/accountApi';
import {Card} from '../ui/Card';
import {ConfirmedButton} from '../ui/ConfirmedButton';
import {ListRow} from '../ui/ListRow';

type Props = {email: string};

export function AccountCard({email}: Props): ReactElement {
  return (
    <Card>
      <ListRow icon={Mail} tone="green" label="Signed in as" title={email} />
      <ConfirmedButton
        label="Sign out"
        title="Sign out of this device?"
        message={`Your saved data stays with ${email}. Text that you have typed but not sent is cleared.`}
        confirmLabel="Yes, sign out"
        action={signOut}
      />
    </Card>
  );
}

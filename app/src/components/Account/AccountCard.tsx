import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {signOut, signOutOthers} from '../../features/account/accountApi';
import {useDeviceState} from '../../store/deviceStore';
import {hasGuest} from '../../store/sessionSlice';
import {showSuccess} from '../../utils/toasts';
import {Card} from '../ui/Card';
import {ConfirmedButton} from '../ui/ConfirmedButton';
import {ListRow} from '../ui/ListRow';
import {TextLink} from '../ui/TextLink';

type Props = {email: string; onChangeEmail?: () => void};

export function AccountCard({email, onChangeEmail}: Props): ReactElement {
  const isGuest = useDeviceState(({session}) => hasGuest(session));
  const comesBack = isGuest ? ' What was on this device before you signed in comes back.' : '';
  return (
    <Card>
      <ListRow icon={Mail} tone="green" label="Signed in as" title={email} />
      {onChangeEmail && <TextLink label="Change email" onPress={onChangeEmail} />}
      <ConfirmedButton
        label="Sign out"
        title="Sign out of this device?"
        message={`Your saved data stays with ${email}. Text that you have typed but not sent is cleared.${comesBack}`}
        confirmLabel="Yes, sign out"
        action={signOut}
      />
      <ConfirmedButton
        label="Sign out other devices"
        title="Sign out all other devices?"
        message="Use this for a lost phone. Each one is cleared when it next connects, with any changes that it has not sent. This device stays signed in."
        confirmLabel="Yes, sign them out"
        action={() => signOutOthers().then(() => showSuccess('Your other devices are signed out.'))}
      />
    </Card>
  );
}

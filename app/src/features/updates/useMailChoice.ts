import {useNavigation} from '@react-navigation/native';
import {useContractor} from '../profile/contractor';
import {setPreference} from '../profile/profileApi';

type MailChoice = {
  /** Where the digest goes; null while none does. */
  mailedTo: string | null;
  /** Without a proved address, asking for mail first asks for one. */
  choose(wanted: boolean): void;
};

export function useMailChoice(): MailChoice {
  const navigation = useNavigation();
  const {email, emailUpdates} = useContractor();
  return {
    mailedTo: emailUpdates ? email : null,
    choose(wanted) {
      if (wanted && email === null) {
        navigation.navigate('MailAddress');
      } else {
        void setPreference('emailUpdates', wanted);
      }
    },
  };
}

import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type {ReactElement} from 'react';
import {useUpdates} from '../../../features/updates/updatesApi';
import {useMailChoice} from '../../../features/updates/useMailChoice';
import {Card} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';

/** The way to the mail and calendar settings, where the server offers them. */
export function DeliveryRow(): ReactElement | null {
  const navigation = useNavigation();
  const {mailedTo} = useMailChoice();
  if (!useUpdates().offersDelivery) {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon={Bell}
        tone="amber"
        title="Mail and calendar"
        detail={mailedTo ? 'Updates are emailed to you' : 'Hear without opening the app'}
        onPress={() => navigation.navigate('Delivery')}
      />
    </Card>
  );
}

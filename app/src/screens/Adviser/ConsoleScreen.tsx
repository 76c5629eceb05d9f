import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AccountCard} from '../../components/Account/AccountCard';
import {DeleteData} from '../../components/Account/DeleteData';
import {BookingList} from '../../components/Adviser/BookingList';
import {ReportList} from '../../components/Adviser/ReportList';
import {SlotList} from '../../components/Adviser/SlotList';
import {Button} from '../../components/ui/Button';
import {Chip} from '../../components/ui/Chip';
import {Page} from '../../components/ui/Page';
import {TabHeader} from '../../components/ui/TabHeader';
import {useProfile} from '../../features/profile/profileApi';
import type {ScreenProps} from '../../types/routes';

function Account(): ReactElement {
  const email = useProfile().profile?.email;
  return (
    <>
      {!!email && <AccountCard email={email} />}
      <DeleteData what="Your profile and slots are deleted. Contractors who have booked you see their calls cancelled." />
    </>
  );
}

const PANES = {Bookings: BookingList, Slots: SlotList, Reports: ReportList, Account};

type PaneName = keyof typeof PANES;

export function ConsoleScreen({navigation}: ScreenProps<'Console'>): ReactElement {
  const [current, setCurrent] = useState<PaneName>('Bookings');
  const Pane = PANES[current];

  function newSlot(): void {
    setCurrent('Slots');
    navigation.navigate('NewSlot');
  }

  return (
    <Page
      header={
        <TabHeader title="Adviser console">
          <View role="radiogroup" aria-label="Show" style={styles.choices}>
            {(Object.keys(PANES) as PaneName[]).map(name => (
              <Chip
                key={name}
                label={name}
                chosen={name === current}
                onPress={() => setCurrent(name)}
                style={styles.choice}
              />
            ))}
          </View>
        </TabHeader>
      }
      footer={<Button label="New slot" icon={Plus} onPress={newSlot} />}>
      <Pane />
    </Page>
  );
}

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingBottom: 14},
  choice: {flexGrow: 1, paddingHorizontal: 6},
});

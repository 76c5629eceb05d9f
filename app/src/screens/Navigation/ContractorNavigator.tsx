import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {Notices} from '../../components/Contractor/Notices';
import {useKeptBids} from '../../features/bidDetail/useKeptBids';
import {useStoreReconciliation} from '../../features/billing/useStoreReconciliation';
import {useSyncing} from '../../features/session/useSyncing';
import type {ContractorRoutes} from '../../types/routes';
import {AwardsScreen} from '../Contractor/Awards/AwardsScreen';
import {BidScreen} from '../Contractor/Bid/BidScreen';
import {ChecklistScreen} from '../Contractor/Bid/ChecklistScreen';
import {ScorecardHistoryScreen} from '../Contractor/Bid/ScorecardHistoryScreen';
import {ScorecardScreen} from '../Contractor/Bid/ScorecardScreen';
import {PaywallScreen} from '../Contractor/Billing/PaywallScreen';
import {CoachHistoryScreen} from '../Contractor/Coach/CoachHistoryScreen';
import {CoachThreadScreen} from '../Contractor/Coach/CoachThreadScreen';
import {GuideEntryScreen} from '../Contractor/Coach/GuideEntryScreen';
import {PriceScreen} from '../Contractor/Price/PriceScreen';
import {RegistrationStepScreen} from '../Contractor/Registration/RegistrationStepScreen';
import {BookingScreen} from '../Contractor/Schedule/BookingScreen';
import {BookSlotScreen} from '../Contractor/Schedule/BookSlotScreen';
import {AboutScreen} from '../Contractor/Settings/AboutScreen';
import {EditProfileScreen} from '../Contractor/Settings/EditProfileScreen';
import {LinkEmailScreen} from '../Contractor/Settings/LinkEmailScreen';
import {DeliveryScreen} from '../Contractor/Updates/DeliveryScreen';
import {MailAddressScreen} from '../Contractor/Updates/MailAddressScreen';
import {UpdatesScreen} from '../Contractor/Updates/UpdatesScreen';
import {ContractorTabs} from './ContractorTabs';
import {screenLayout} from './screenLayout';

const Stack = createNativeStackNavigator<ContractorRoutes>();

export function ContractorNavigator(): ReactElement {
  useSyncing();
  useStoreReconciliation();
  useKeptBids();
  return (
    <Notices>
      <Stack.Navigator screenOptions={{headerShown: false}} screenLayout={screenLayout}>
        <Stack.Screen name="Tabs" component={ContractorTabs} />
        <Stack.Screen name="Bid" component={BidScreen} />
        <Stack.Screen name="Scorecard" component={ScorecardScreen} />
        <Stack.Screen name="ScorecardHistory" component={ScorecardHistoryScreen} />
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
        <Stack.Screen name="Price" component={PriceScreen} />
        <Stack.Screen name="Awards" component={AwardsScreen} />
        <Stack.Screen name="CoachHistory" component={CoachHistoryScreen} />
        <Stack.Screen name="CoachThread" component={CoachThreadScreen} />
        <Stack.Screen name="GuideEntry" component={GuideEntryScreen} />
        <Stack.Screen name="RegistrationStep" component={RegistrationStepScreen} />
        <Stack.Screen name="BookSlot" component={BookSlotScreen} />
        <Stack.Screen name="Booking" component={BookingScreen} />
        <Stack.Screen name="Updates" component={UpdatesScreen} />
        <Stack.Screen name="Delivery" component={DeliveryScreen} />
        <Stack.Screen name="MailAddress" component={MailAddressScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="LinkEmail" component={LinkEmailScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Navigator>
    </Notices>
  );
}

import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {TabBar} from '../../components/Contractor/TabBar';
import type {TabRoutes} from '../../types/routes';
import {BidsScreen} from '../Contractor/Bids/BidsScreen';
import {later} from './later';
import {screenLayout} from './screenLayout';

const Tabs = createBottomTabNavigator<TabRoutes>();
const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

const SCREENS = (
  <>
    <Tabs.Screen name="Bids" component={BidsScreen} />
    <Tabs.Screen name="Registration" component={later('RegistrationScreen')} />
    <Tabs.Screen name="Coach" component={later('CoachScreen')} />
    <Tabs.Screen name="Schedule" component={later('ScheduleScreen')} />
    <Tabs.Screen name="Settings" component={later('SettingsScreen')} />
  </>
);

export function ContractorTabs(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}
      screenLayout={screenLayout}>
      {SCREENS}
    </Tabs.Navigator>
  );
}

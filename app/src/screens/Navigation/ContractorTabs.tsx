import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {TabBar} from '../../components/Contractor/TabBar';
import type {TabRoutes} from '../../types/routes';
import {BidsScreen} from '../Contractor/Bids/BidsScreen';
import {CoachScreen} from '../Contractor/Coach/CoachScreen';
import {RegistrationScreen} from '../Contractor/Registration/RegistrationScreen';
import {ScheduleScreen} from '../Contractor/Schedule/ScheduleScreen';
import {SettingsScreen} from '../Contractor/Settings/SettingsScreen';
import {screenLayout} from './screenLayout';

const Tabs = createBottomTabNavigator<TabRoutes>();
const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export function ContractorTabs(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}
      screenLayout={screenLayout}>
      <Tabs.Screen name="Bids" component={BidsScreen} />
      <Tabs.Screen name="Registration" component={RegistrationScreen} />
      <Tabs.Screen name="Coach" component={CoachScreen} />
      <Tabs.Screen name="Schedule" component={ScheduleScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

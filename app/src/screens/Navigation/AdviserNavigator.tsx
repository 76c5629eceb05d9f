import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {AdviserRoutes} from '../../types/routes';
import {ConsoleScreen} from '../Adviser/ConsoleScreen';
import {NewSlotScreen} from '../Adviser/NewSlotScreen';
import {screenLayout} from './screenLayout';

const Stack = createNativeStackNavigator<AdviserRoutes>();

export function AdviserNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}} screenLayout={screenLayout}>
      <Stack.Screen name="Console" component={ConsoleScreen} />
      <Stack.Screen name="NewSlot" component={NewSlotScreen} />
    </Stack.Navigator>
  );
}

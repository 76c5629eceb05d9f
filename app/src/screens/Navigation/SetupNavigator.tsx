import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {SetupRoutes} from '../../types/routes';
import {OnboardingScreen} from '../Setup/OnboardingScreen';
import {SignInScreen} from '../Setup/SignInScreen';
import {screenLayout} from './screenLayout';

const Stack = createNativeStackNavigator<SetupRoutes>();

export function SetupNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}} screenLayout={screenLayout}>
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}

import {createNavigationContainerRef} from '@react-navigation/native';

/** For code outside any screen. */
export const rootNavigation = createNavigationContainerRef();

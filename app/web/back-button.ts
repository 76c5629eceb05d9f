import {rootNavigation} from '../src/screens/Navigation/rootNavigation';

const INSIDE = 'inside';

/** Makes the browser's Back work as Android's does. One extra history entry catches the press. */
export function followBackButton(): void {
  function catchNextPress(): void {
    if (rootNavigation.canGoBack() && history.state !== INSIDE) {
      history.pushState(INSIDE, '');
    }
  }
  rootNavigation.addListener('state', catchNextPress);
  addEventListener('popstate', ({state}) => {
    if (state !== INSIDE && rootNavigation.canGoBack()) {
      rootNavigation.goBack();
      catchNextPress();
    }
  });
}

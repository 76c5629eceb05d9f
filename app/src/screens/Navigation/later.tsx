import {lazy, Suspense, useState, type ComponentType, type ReactElement} from 'react';

type Screens = typeof import('./laterScreens');

let loaded: Screens | undefined;

export async function loadLaterScreens(): Promise<Screens> {
  return (loaded = await import('./laterScreens'));
}

/** A screen whose code is left out of the start. It suspends only if it is opened before that has loaded. */
export function later<Name extends keyof Screens>(name: Name): Screens[Name] {
  const Awaited = lazy(async () => ({default: (await loadLaterScreens())[name] as ComponentType}));
  function Later(props: object): ReactElement {
    const [Screen] = useState(() => (loaded?.[name] ?? Awaited) as ComponentType);
    return (
      <Suspense>
        <Screen {...props} />
      </Suspense>
    );
  }
  return Later as Screens[Name];
}

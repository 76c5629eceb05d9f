import {lazy, Suspense, type ReactElement, type ReactNode} from 'react';

type Props = {title: string; onClose: () => void; children: ReactNode};

const Sheet = lazy(async () => ({default: (await import('./Sheet')).Sheet}));

/** An open sheet, loaded on demand: its gesture and animation libraries are a quarter of the app's code. */
export function LazySheet(props: Props): ReactElement {
  return (
    <Suspense>
      <Sheet visible {...props} />
    </Suspense>
  );
}

import {startTransition, useEffect, useState, type ReactNode} from 'react';
import {afterFrame} from '../../utils/afterFrame';

/** For what starts out of sight or draws nothing: its screen shows without waiting for it. */
export function AfterFirstFrame({children}: {children: ReactNode}): ReactNode {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    void afterFrame().then(() => startTransition(() => setDue(true)));
  }, []);
  return isDue && children;
}

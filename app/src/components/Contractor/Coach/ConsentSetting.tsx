import type {ReactElement} from 'react';

export function ConsentSetting(): ReactElement | null {
  return null;
}

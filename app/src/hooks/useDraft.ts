import {useCallback} from 'react';
import {remember, useDeviceState} from '../store/deviceStore';
import {draftsSlice} from '../store/draftsSlice';

/** Text that outlives the screen and a force-quit. Setting it to "" deletes it. */
export function useDraft(key: string): [string, (text: string) => void] {
  const draft = useDeviceState(({drafts}) => drafts.byKey[key] ?? '');
  return [draft, useCallback(text => remember(draftsSlice.actions.typed({key, text})), [key])];
}

import {useEffect} from 'react';
import {useDeviceState} from '../../store/deviceStore';
import {draftOf, saveDraft, typeNotes} from './noteDrafts';
import type {Step} from './registrationApi';

const TYPING_PAUSE_MS = 800;

/** Each keystroke is kept on the device. The note is saved at a pause and on leaving, unless it is too long. */
export function useStepNotes({stepNo, notes}: Step): [string, (text: string) => void] {
  const draft = useDeviceState(({drafts}) => draftOf(drafts.byKey, stepNo)?.text);
  useEffect(() => {
    const timer = setTimeout(() => saveDraft(stepNo), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft, stepNo]);
  useEffect(
    () => () => {
      void saveDraft(stepNo);
    },
    [stepNo],
  );
  const shown = draft ?? notes;
  return [shown, text => typeNotes(stepNo, text, shown)];
}

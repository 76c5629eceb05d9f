import {MAX_NOTES_LENGTH} from '@bidfinder/core/profile/registration';
import {useEffect} from 'react';
import {useDraft} from '../../hooks/useDraft';
import {remember, store} from '../../store/deviceStore';
import {draftsSlice} from '../../store/draftsSlice';
import {saveNotes, type Step} from './registrationApi';

const TYPING_PAUSE_MS = 800;
/** Begins every draft, because an empty draft means "none" and a note can be emptied. */
const MARK = '>';

const draftKey = (stepNo: number): string => `registration.${stepNo}`;

function saveDraft(stepNo: number): void {
  const key = draftKey(stepNo);
  const notes = store.getState().drafts.byKey[key]?.slice(MARK.length);
  if (notes !== undefined && notes.length <= MAX_NOTES_LENGTH) {
    void saveNotes(stepNo, notes);
    void remember(draftsSlice.actions.typed({key, text: ''}));
  }
}

/** Each keystroke is kept on the device. The note is saved at a pause and on leaving, unless it is too long. */
export function useStepNotes({stepNo, notes}: Step): [string, (text: string) => void] {
  const [draft, setDraft] = useDraft(draftKey(stepNo));
  useEffect(() => {
    const timer = setTimeout(() => saveDraft(stepNo), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft, stepNo]);
  useEffect(() => () => saveDraft(stepNo), [stepNo]);
  return [draft ? draft.slice(MARK.length) : notes, text => setDraft(MARK + text)];
}

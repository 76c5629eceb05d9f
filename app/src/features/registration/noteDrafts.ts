import {MAX_NOTES_LENGTH, STEP_TITLES} from '@bidfinder/core/profile/registration';
import {remember, store} from '../../store/deviceStore';
import {draftsSlice} from '../../store/draftsSlice';
import {saveNotes} from './registrationApi';

type Draft = {text: string; base: string};

/** Begins every draft, because an empty draft means "none" and a note can be emptied. */
const MARK = '>';

const textKey = (stepNo: number): string => `registration.${stepNo}`;
const baseKey = (stepNo: number): string => `${textKey(stepNo)}.base`;

export function draftOf(drafts: Record<string, string>, stepNo: number): Draft | undefined {
  const text = drafts[textKey(stepNo)]?.slice(MARK.length);
  return text === undefined ? undefined : {text, base: drafts[baseKey(stepNo)] ?? ''};
}

const currentDraft = (stepNo: number): Draft | undefined =>
  draftOf(store.getState().drafts.byKey, stepNo);

function keepDraft(stepNo: number, draft: Draft | null): Promise<void> {
  store.dispatch(draftsSlice.actions.typed({key: baseKey(stepNo), text: draft?.base ?? ''}));
  return remember(
    draftsSlice.actions.typed({key: textKey(stepNo), text: draft ? MARK + draft.text : ''}),
  );
}

/** A draft remembers the note as it was `shown` when typing began, whatever has been fetched since. */
export function typeNotes(stepNo: number, text: string, shown: string): Promise<void> {
  return keepDraft(stepNo, {text, base: currentDraft(stepNo)?.base ?? shown});
}

export async function saveDraft(stepNo: number): Promise<void> {
  const draft = currentDraft(stepNo);
  if (draft && draft.text.length <= MAX_NOTES_LENGTH) {
    await Promise.all([saveNotes(stepNo, draft.text, draft.base), keepDraft(stepNo, null)]);
  }
}

/** For the drafts that a force-quit left behind. */
export async function saveAllDrafts(): Promise<void> {
  await Promise.all(STEP_TITLES.map((_title, index) => saveDraft(index + 1)));
}

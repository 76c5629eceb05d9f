import type {Bid} from '@bidfinder/core/api/bids';
import type {Worksheet, Worksheets} from '@bidfinder/core/api/worksheets';
import {BLANK_WORKSHEET} from '@bidfinder/core/pricing/worksheet';
import {useEffect, useMemo} from 'react';
import {remember, store, useDeviceState} from '../../store/deviceStore';
import {draftsSlice} from '../../store/draftsSlice';
import {request} from '../http/request';
import {defineCollection} from '../outbox/collection';

const DRAFT_PREFIX = 'worksheet.';
const TYPING_PAUSE_MS = 800;

/** `base` is the worksheet as it showed when typing began, whatever has been fetched since. */
type Draft = {noticeId: string; sheet: Worksheet; base: Worksheet};

export type WorksheetState = {
  sheet: Worksheet;
  /** false while the account may hold a worksheet that this device has not seen. */
  loaded: boolean;
  change: (how: (sheet: Worksheet) => Worksheet) => void;
};

const worksheets = defineCollection<Worksheet>('worksheets', async () => {
  const reply = await request<Worksheets>({url: '/worksheets'});
  return Object.fromEntries(reply.worksheets.map(({jobId, worksheet}) => [jobId, worksheet]));
});

const readDraft = (text: string | undefined): Draft | undefined =>
  text ? JSON.parse(text) : undefined;

const draftOf = (jobId: string): Draft | undefined =>
  readDraft(store.getState().drafts.byKey[DRAFT_PREFIX + jobId]);

const keepDraft = (jobId: string, draft?: Draft): Promise<void> =>
  remember(
    draftsSlice.actions.typed({
      key: DRAFT_PREFIX + jobId,
      text: draft ? JSON.stringify(draft) : '',
    }),
  );

async function saveDraft(jobId: string): Promise<void> {
  const draft = draftOf(jobId);
  if (draft) {
    const url = `/worksheets/${encodeURIComponent(draft.noticeId)}`;
    await Promise.all([
      worksheets.edit(jobId, draft.sheet, draft.base, {
        method: 'put',
        url,
        data: {worksheet: draft.sheet},
      }),
      keepDraft(jobId),
    ]);
  }
}

/** For the drafts that a force-quit left behind. */
export async function saveWorksheetDrafts(): Promise<void> {
  const keys = Object.keys(store.getState().drafts.byKey).filter(key =>
    key.startsWith(DRAFT_PREFIX),
  );
  await Promise.all(keys.map(key => saveDraft(key.slice(DRAFT_PREFIX.length))));
}

/** Each keystroke is kept on the device. The worksheet goes to the account at a pause and on leaving. */
export function useWorksheet({jobId, noticeId}: Pick<Bid, 'jobId' | 'noticeId'>): WorksheetState {
  const {records, loaded} = worksheets.useRecords();
  const draftText = useDeviceState(({drafts}) => drafts.byKey[DRAFT_PREFIX + jobId]);
  const saved = records[jobId] ?? BLANK_WORKSHEET;
  const sheet = useMemo(() => readDraft(draftText)?.sheet ?? saved, [draftText, saved]);
  useEffect(() => {
    const timer = setTimeout(() => saveDraft(jobId), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draftText, jobId]);
  useEffect(
    () => () => {
      void saveDraft(jobId);
    },
    [jobId],
  );
  return {
    sheet,
    loaded,
    change(how) {
      const draft = draftOf(jobId) ?? {sheet: saved, base: saved};
      void keepDraft(jobId, {noticeId, sheet: how(draft.sheet), base: draft.base});
    },
  };
}

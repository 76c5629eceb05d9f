import {useWhenBack} from '../../hooks/useWhenBack';
import {fetchUnloaded} from '../outbox/collection';
import {sendOutbox} from '../outbox/sendOutbox';
import {saveWorksheetDrafts} from '../price/worksheetApi';
import {saveAllDrafts} from '../registration/noteDrafts';

/** Sends what the device has not sent, and fetches what it lacks, at each chance. Mount it once. */
export function useSyncing(): void {
  useWhenBack(saveAllDrafts);
  useWhenBack(saveWorksheetDrafts);
  useWhenBack(sendOutbox);
  useWhenBack(fetchUnloaded);
}

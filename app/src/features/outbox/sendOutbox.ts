import {remember, store} from '../../store/deviceStore';
import {outboxSlice, type UnsentWrite} from '../../store/outboxSlice';
import {showFailure, showNotice} from '../../utils/toasts';
import {queryClient} from '../cache/queryClient';
import {changeStored} from '../cache/storedQueries';
import {request} from '../http/request';
import {messageOf, statusOf} from '../http/RequestError';
import {collectionKey, withWrites, type Records} from './records';

const RETRY_MS = 15_000;

let sending: Promise<void> | null = null;
let retry: ReturnType<typeof setTimeout> | undefined;

/** Resolves once the server has taken or finally refused the write, and rejects if it is worth trying again. */
async function deliver(write: UnsentWrite): Promise<void> {
  try {
    const {base, request: config} = write;
    const reply = await request<{clash?: boolean} | undefined>(
      base === undefined ? config : {...config, data: {...(config.data as object), base}},
    );
    if (reply?.clash) {
      showNotice('This was also changed on another device. Both changes are kept.');
    }
  } catch (error) {
    const status = statusOf(error);
    if (status === null || status >= 500 || [401, 408, 429].includes(status)) {
      throw error;
    }
    const alreadyGone = status === 404 && write.value === undefined;
    if (!alreadyGone) {
      showFailure(`A change could not be saved. ${messageOf(error)}`);
      return;
    }
  }
  // One record must not pass for the whole of a collection that was never fetched.
  await changeStored<Records<unknown>>(
    collectionKey(write.collection),
    records => records && withWrites(records, [write]),
  );
}

async function drain(): Promise<void> {
  const touched = new Set<string>();
  for (let write; (write = store.getState().outbox.writes[0]);) {
    await deliver(write);
    await remember(outboxSlice.actions.settled(write.id));
    touched.add(write.collection);
  }
  touched.forEach(collection =>
    queryClient.invalidateQueries({queryKey: collectionKey(collection)}),
  );
}

/** Sends unsent writes in order, one at a time. A write stays until the server has answered it. */
export function sendOutbox(): Promise<void> {
  clearTimeout(retry);
  sending ??= drain()
    .catch(() => {
      retry = setTimeout(sendOutbox, RETRY_MS);
    })
    .finally(() => {
      sending = null;
    });
  return sending;
}

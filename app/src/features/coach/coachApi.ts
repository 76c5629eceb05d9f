import type {
  CoachThreads,
  CoachConversation,
  CoachMessage,
  CoachStatus,
  CoachThread,
  GuideEntry,
} from '@bidfinder/core/api/coach';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {queryClient} from '../cache/queryClient';
import {changeStored, forgetStored, keptOnDevice} from '../cache/storedQueries';
import {request} from '../http/request';
import {hasUnsentWrite, queueWrite} from '../outbox/collection';
import {sendOutbox} from '../outbox/sendOutbox';

const STATUS_KEY = ['coachStatus'];
export const THREADS_KEY = ['coachThreads'];

const DELETIONS = 'deletedThreads';

export type Transcript = Pick<CoachConversation, 'messages'> &
  Partial<CoachThread> & {deleted?: true};

export function useCoachStatus(): UseQueryResult<CoachStatus> {
  return useQuery({
    queryKey: STATUS_KEY,
    queryFn: () => request<CoachStatus>({url: '/coach/status'}),
  });
}

export function refreshCoachStatus(): Promise<void> {
  return queryClient.invalidateQueries({queryKey: STATUS_KEY});
}

/** Newest first. */
export function useThreads(): UseQueryResult<CoachThread[]> {
  return useQuery({
    queryKey: THREADS_KEY,
    async queryFn() {
      // A deletion goes first, or the reply would bring its thread back.
      await sendOutbox();
      const {threads} = await request<CoachThreads>({url: '/coach/threads'});
      return threads.filter(({id}) => !hasUnsentWrite(DELETIONS, id));
    },
    persister: keptOnDevice,
  });
}

/** A thread about this notice, among those in memory. */
export function findLoadedThread(noticeId: string): CoachThread | undefined {
  return queryClient
    .getQueryData<CoachThread[]>(THREADS_KEY)
    ?.find(thread => thread.noticeId === noticeId);
}

export function useTranscript(threadId: string | undefined): UseQueryResult<Transcript> {
  return useQuery({
    queryKey: ['thread', threadId],
    queryFn: () => request<Transcript>({url: `/coach/threads/${threadId}`}),
    persister: keptOnDevice,
    enabled: ({state}) => threadId !== undefined && !state.data?.deleted,
  });
}

export function useGuideEntry(entryId: string): UseQueryResult<GuideEntry> {
  return useQuery({
    queryKey: ['guide', entryId],
    queryFn: () => request<GuideEntry>({url: `/guide/${entryId}`}),
    persister: keptOnDevice,
  });
}

export function changeMessages(
  threadId: string,
  change: (messages: CoachMessage[]) => CoachMessage[],
): Promise<void> {
  return changeStored<Transcript>(['thread', threadId], thread => ({
    ...thread,
    messages: change(thread?.messages ?? []),
  }));
}

export async function changeStatus(change: Partial<CoachStatus>): Promise<void> {
  const status = queryClient.getQueryData<CoachStatus>(STATUS_KEY);
  if (status) {
    await changeStored(STATUS_KEY, () => ({...status, ...change}));
  }
}

export async function setConsent(granted: boolean): Promise<void> {
  await request({method: 'post', url: '/coach/consent', data: {granted}});
  await changeStatus({consent: granted});
}

export async function reportAnswer(
  threadId: string,
  messageId: string,
  params: {shareAddedFile: boolean},
): Promise<void> {
  await request({method: 'post', url: `/coach/messages/${messageId}/report`, params});
  await changeMessages(threadId, messages =>
    messages.map(message => (message.id === messageId ? {...message, reported: true} : message)),
  );
}

/** Gone from this device at once, and from the server when that can be reached. */
export async function deleteThread(threadId: string): Promise<void> {
  await queueWrite({
    collection: DELETIONS,
    key: threadId,
    request: {method: 'delete', url: `/coach/threads/${threadId}`},
  });
  await changeStored<CoachThread[]>(THREADS_KEY, (threads = []) =>
    threads.filter(({id}) => id !== threadId),
  );
  await forgetStored('thread', key => key[1] === threadId);
  queryClient.setQueryData<Transcript>(['thread', threadId], {messages: [], deleted: true});
}

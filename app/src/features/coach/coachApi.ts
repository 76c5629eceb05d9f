import type {
  CoachThreads,
  CoachAnswer,
  CoachConversation,
  CoachMessage,
  CoachQuestion,
  CoachStatus,
  CoachThread,
  GuideEntry,
} from '@bidfinder/core/api/coach';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {queryClient} from '../cache/queryClient';
import {changeStored, forgetStored, keptOnDevice} from '../cache/storedQueries';
import {request} from '../http/request';
import {statusOf} from '../http/RequestError';

const ANSWER_WAIT_MS = 55_000;
const STATUS_KEY = ['coachStatus'];
const THREADS_KEY = ['coachThreads'];

export type Transcript = Pick<CoachConversation, 'messages'> & Partial<CoachThread>;

export function useCoachStatus(): UseQueryResult<CoachStatus> {
  return useQuery({
    queryKey: STATUS_KEY,
    queryFn: () => request<CoachStatus>({url: '/coach/status'}),
    persister: keptOnDevice,
  });
}

export function refreshCoachStatus(): Promise<void> {
  return queryClient.invalidateQueries({queryKey: STATUS_KEY});
}

/** Newest first. */
export function useThreads(): UseQueryResult<CoachThread[]> {
  return useQuery({
    queryKey: THREADS_KEY,
    queryFn: async () => (await request<CoachThreads>({url: '/coach/threads'})).threads,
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
    enabled: threadId !== undefined,
  });
}

export function useGuideEntry(entryId: string): UseQueryResult<GuideEntry> {
  return useQuery({
    queryKey: ['guide', entryId],
    queryFn: () => request<GuideEntry>({url: `/guide/${entryId}`}),
    persister: keptOnDevice,
  });
}

function changeMessages(
  threadId: string,
  change: (messages: CoachMessage[]) => CoachMessage[],
): Promise<void> {
  return changeStored<Transcript>(['thread', threadId], thread => ({
    ...thread,
    messages: change(thread?.messages ?? []),
  }));
}

async function changeStatus(change: Partial<CoachStatus>): Promise<void> {
  const status = queryClient.getQueryData<CoachStatus>(STATUS_KEY);
  if (status) {
    await changeStored(STATUS_KEY, () => ({...status, ...change}));
  }
}

/** The answer is on the device by the time this resolves, so the draft can then go. */
export async function askCoach(question: CoachQuestion, createdAt: string): Promise<CoachAnswer> {
  const answer = await request<CoachAnswer>({
    method: 'post',
    url: '/coach',
    data: question,
    timeout: ANSWER_WAIT_MS,
  }).catch(async error => {
    if (statusOf(error) === 402) {
      await changeStatus({questionsLeft: 0});
    }
    throw error;
  });
  const {id, text, sources, engine, threadId, questionsLeft} = answer;
  const pair: CoachMessage[] = [
    {
      id: `question of ${id}`,
      role: 'user',
      text: question.text,
      sources: [],
      engine: null,
      reported: false,
      createdAt,
    },
    {id, role: 'assistant', text, sources, engine, reported: false, createdAt},
  ];
  await changeMessages(threadId, messages =>
    messages.some(message => message.id === id) ? messages : [...messages, ...pair],
  );
  await changeStatus({questionsLeft});
  void queryClient.invalidateQueries({queryKey: THREADS_KEY});
  void queryClient.invalidateQueries({queryKey: ['thread', threadId]});
  return answer;
}

export async function setConsent(granted: boolean): Promise<void> {
  await request({method: 'post', url: '/coach/consent', data: {granted}});
  await changeStatus({consent: granted});
}

export async function reportAnswer(threadId: string, messageId: string): Promise<void> {
  await request({method: 'post', url: `/coach/messages/${messageId}/report`});
  await changeMessages(threadId, messages =>
    messages.map(message => (message.id === messageId ? {...message, reported: true} : message)),
  );
}

export async function deleteThread(threadId: string): Promise<void> {
  await request({method: 'delete', url: `/coach/threads/${threadId}`}).catch(error => {
    if (statusOf(error) !== 404) {
      throw error;
    }
  });
  await changeStored<CoachThread[]>(THREADS_KEY, (threads = []) =>
    threads.filter(({id}) => id !== threadId),
  );
  await forgetStored('thread', key => key[1] === threadId);
  void queryClient.invalidateQueries({queryKey: ['thread', threadId]});
}

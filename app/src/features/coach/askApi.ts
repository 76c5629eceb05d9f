import type {CoachAnswer, CoachMessage, CoachQuestion} from '@bidfinder/core/api/coach';
import {COACH_UNAVAILABLE} from '@bidfinder/core/coach/coach';
import {
  COACH_STREAM_TYPE,
  lastStreamLine,
  type CoachStreamLine,
} from '@bidfinder/core/coach/stream';
import {queryClient} from '../cache/queryClient';
import {noReply, request} from '../http/request';
import {RequestError, statusOf} from '../http/RequestError';
import {serverNow} from '../http/serverClock';
import {changeMessages, changeStatus, THREADS_KEY} from './coachApi';

const ANSWER_WAIT_MS = 55_000;

/** A stream's last line, or plain JSON, which has no line break. Anything else is left for `request` to refuse. */
function readReply(received: string): unknown {
  try {
    return lastStreamLine(received) ?? JSON.parse(received);
  } catch {
    return received;
  }
}

/** Puts the question and its answer on the device. An answer that is there already moves to the end, to be seen. */
async function keep(question: string, answer: CoachAnswer): Promise<CoachAnswer> {
  const {threadId, questionsLeft, ...said} = answer;
  const shared = {reported: false, createdAt: new Date(serverNow()).toISOString()};
  await changeMessages(threadId, messages => {
    const at = messages.findIndex(({id}) => id === said.id);
    const pair: CoachMessage[] = [
      {
        ...shared,
        id: `question of ${said.id}`,
        role: 'user',
        text: question,
        sources: [],
        engine: null,
      },
      {...shared, ...messages[at], ...said, role: 'assistant'},
    ];
    return [
      ...messages.filter((_message, index) => at < 0 || (index !== at && index !== at - 1)),
      ...pair,
    ];
  });
  await changeStatus({questionsLeft});
  void queryClient.invalidateQueries({queryKey: THREADS_KEY});
  void queryClient.invalidateQueries({queryKey: ['thread', threadId], refetchType: 'none'});
  return answer;
}

/** The answer is on the device by the time this resolves, so the draft can then go. */
export async function askCoach(
  question: CoachQuestion,
  onPartial: (text: string) => void,
): Promise<CoachAnswer> {
  const reply = await request<CoachAnswer | CoachStreamLine>({
    method: 'post',
    url: '/coach',
    data: question,
    timeout: ANSWER_WAIT_MS,
    headers: {Accept: `${COACH_STREAM_TYPE}, application/json`},
    responseType: 'text',
    transformResponse: readReply,
    // A phone's fetch has no readable body, but its XMLHttpRequest gives all of the text so far.
    onDownloadProgress({event}) {
      const line = readReply(event?.target?.responseText ?? '') as {partial?: string};
      if (line.partial !== undefined) {
        onPartial(line.partial);
      }
    },
  }).catch(async error => {
    if (statusOf(error) === 402) {
      await changeStatus({questionsLeft: 0});
    }
    throw error;
  });
  if ('error' in reply) {
    throw new RequestError(reply.error.message, reply.error.code, 503);
  }
  if ('partial' in reply) {
    throw noReply(COACH_UNAVAILABLE, 'unreachable');
  }
  return keep(question.text, 'answer' in reply ? reply.answer : reply);
}

/** After a lost reply: the answer, if the server gave and counted one. */
export function findLostAnswer(question: CoachQuestion): Promise<CoachAnswer | null> {
  return request<CoachAnswer>({method: 'post', url: '/coach/lost-answer', data: question}).then(
    answer => keep(question.text, answer),
    error => (statusOf(error) === 404 ? null : Promise.reject(error)),
  );
}

import {COACH_UNAVAILABLE} from '@bidfinder/core/coach';
import {HttpError} from '../http/errors';
import type {Services} from '../services';
import type {Evidence, Reply} from './evidence';
import type {Model} from './model';

export async function answerWithModel(
  _services: Services,
  model: Model,
  evidence: Evidence,
): Promise<Reply> {
  const {account, registration, pinned, history, question} = evidence;
  const {text} = await model
    .complete({
      system: `Trade: ${account.trade}. ZIP ${account.zip}, ${account.state}. Registration: ${registration.label}. Bid: ${pinned?.bid.noticeId ?? 'none'}`,
      messages: [
        ...history.flatMap(turn => [
          {role: 'user' as const, content: turn.question},
          {role: 'assistant' as const, content: turn.answer},
        ]),
        {role: 'user', content: question},
      ],
    })
    .catch(() => {
      throw new HttpError(503, 'coach_unavailable', COACH_UNAVAILABLE);
    });
  return {text, sources: []};
}

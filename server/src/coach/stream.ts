import {PassThrough} from 'node:stream';
import type {CoachAnswer} from '@bidfinder/core/api/coach';
import {COACH_UNAVAILABLE} from '@bidfinder/core/coach/coach';
import {COACH_STREAM_TYPE, type CoachStreamLine} from '@bidfinder/core/coach/stream';
import type {FastifyReply} from 'fastify';
import {HttpError} from '../http/errors';

/**
 * Answers as JSON, or as lines of JSON when the caller accepts those and there is something to show early.
 * Nothing is sent before then, so a refusal keeps its status. The answer is stored even if the caller leaves.
 */
export async function sendAnswer(
  reply: FastifyReply,
  answer: (onPartial?: (text: string) => void) => Promise<CoachAnswer>,
): Promise<CoachAnswer> {
  if (!reply.request.headers.accept?.includes(COACH_STREAM_TYPE)) {
    return answer();
  }
  let stream: PassThrough | undefined;
  const lineOf = (line: CoachStreamLine): string => `${JSON.stringify(line)}\n`;

  function onPartial(partial: string): void {
    if (!stream) {
      stream = new PassThrough();
      void reply
        .type(`${COACH_STREAM_TYPE}; charset=utf-8`)
        .header('x-accel-buffering', 'no')
        .send(stream);
    }
    stream.write(lineOf({partial}));
  }

  try {
    const whole = await answer(onPartial);
    if (!stream) {
      return whole;
    }
    stream.end(lineOf({answer: JSON.parse(String(reply.getSerializationFunction('200')!(whole)))}));
  } catch (err) {
    if (!stream) {
      throw err;
    }
    if (!(err instanceof HttpError)) {
      reply.log.error({err}, 'A streamed answer failed');
    }
    stream.end(lineOf({error: {code: 'coach_unavailable', message: COACH_UNAVAILABLE}}));
  }
  return reply as never;
}

import {COACH_UNAVAILABLE, VERIFY_REMINDER} from '@bidfinder/core/coach/coach';
import {HttpError} from '../../http/errors';
import type {Evidence, Reply} from '../evidence';
import type {CoachNeeds} from '../needs';
import {hadPrivateNumbers} from '../private-numbers';
import {takeCitations} from './citations';
import {ModelFailure, type Model} from './client';
import {unsupportedFigures} from './figures';
import {withNotes} from './notes';
import {writePrompt} from './prompt';

const REFUSAL = "I can't help with that. Ask me about a bid, bonds, forms or your registration.";

async function askAndCheck(model: Model, evidence: Evidence): Promise<Reply> {
  const {prompt, supplied, grounds} = writePrompt(evidence, model.promptChars);
  const {text: written, ending} = await model.complete(prompt);
  if (ending === 'refused') {
    return {text: REFUSAL, sources: []};
  }
  const {text, sources} = takeCitations(written.replaceAll(VERIFY_REMINDER, ''), supplied);
  if (text === '') {
    throw new ModelFailure('Its answer held no words of its own.');
  }
  const around = new Date(evidence.pinned?.bid.postedAt ?? evidence.now);
  return {
    sources,
    text: withNotes(text, {
      cutShort: ending === 'cut_short',
      unsupported: unsupportedFigures(text, grounds, around),
      numberRemoved: hadPrivateNumbers(evidence.question),
    }),
  };
}

/** Every failure is a 503: passed on, the endpoint's 401 would sign the user out and its 402 show the paywall. */
export async function answerWithModel(
  services: CoachNeeds,
  model: Model,
  evidence: Evidence,
): Promise<Reply> {
  try {
    return await askAndCheck(model, evidence);
  } catch (error) {
    if (!(error instanceof ModelFailure)) {
      throw error;
    }
    services.log.warn(`The Coach's model gave no answer. ${error.message}`);
    throw new HttpError(503, 'coach_unavailable', COACH_UNAVAILABLE);
  }
}

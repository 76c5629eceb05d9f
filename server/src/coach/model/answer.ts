import type {CoachOutcome} from '@bidfinder/core/api/coach';
import {COACH_UNAVAILABLE, VERIFY_REMINDER} from '@bidfinder/core/coach/coach';
import {HttpError} from '../../http/errors';
import type {Evidence, Reply} from '../evidence';
import type {CoachNeeds} from '../needs';
import {hadPrivateNumbers} from '../private-numbers';
import {checkedSoFar} from './checked-so-far';
import {takeCitations} from './citations';
import type {Model} from './client';
import {ModelFailure} from './completion';
import {figureCheck} from './figures';
import {withNotes} from './notes';
import {writePrompt, type Written} from './prompt';

const REFUSAL = "I can't help with that. Ask me about a bid, bonds, forms or your registration.";

/** Is given the checked start of the answer, whole each time, since a second try may take it back. */
export type OnPartial = (text: string) => void;

type ModelReply = Reply & {outcome: CoachOutcome};

/** How the rules ask the model to open when its sources are silent. */
const SAYS_NOT_FOUND = /^[^.]{0,40}(?:not|n['’]t) (?:find|found|see)\b/i;

async function askAndCheck(
  model: Model,
  evidence: Evidence,
  onPartial?: OnPartial,
): Promise<ModelReply> {
  const around = new Date(evidence.pinned?.bid.postedAt ?? evidence.now);
  let sent!: Written;
  let unsupportedIn!: (text: string) => string[];
  let shown = '';

  function write(budget: number): Written['prompt'] {
    sent = writePrompt(evidence, budget);
    unsupportedIn = figureCheck(sent.grounds, around);
    return sent.prompt;
  }

  function show(soFar: string): void {
    const checked = checkedSoFar(soFar, sentence => unsupportedIn(sentence).length === 0);
    if (checked !== shown) {
      onPartial?.((shown = checked));
    }
  }

  const {text: written, ending} = await model.complete(write, onPartial && show);
  if (ending === 'refused') {
    return {text: REFUSAL, sources: [], outcome: 'refused'};
  }
  const {text, sources} = takeCitations(written.replaceAll(VERIFY_REMINDER, ''), sent.supplied);
  if (text === '') {
    throw new ModelFailure('Its answer held no words of its own.');
  }
  return {
    sources,
    outcome: SAYS_NOT_FOUND.test(text) ? 'not_found' : 'answered',
    text: withNotes(text, {
      cutShort: ending === 'cut_short',
      unsupported: unsupportedIn(text),
      numberRemoved: hadPrivateNumbers(evidence.question),
    }),
  };
}

/** Every failure is a 503: passed on, the endpoint's 401 would sign the user out and its 402 show the paywall. */
export async function answerWithModel(
  services: CoachNeeds,
  model: Model,
  evidence: Evidence,
  onPartial?: OnPartial,
): Promise<ModelReply> {
  try {
    return await askAndCheck(model, evidence, onPartial);
  } catch (error) {
    if (!(error instanceof ModelFailure)) {
      throw error;
    }
    services.log.warn(`The Coach's model gave no answer. ${error.message}`);
    throw new HttpError(503, 'coach_unavailable', COACH_UNAVAILABLE);
  }
}

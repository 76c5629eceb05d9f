export type Completion = {text: string; ending: 'done' | 'cut_short' | 'refused'};

/** Its message is our own and safe to log. The library's errors hold the whole prompt. */
export class ModelFailure extends Error {}

/** For an endpoint that ignores the output limit. */
export const LONGEST_ANSWER = 6000;

const HINTS_BY_STATUS: Record<number, string> = {
  200: 'That was no chat completion. Check COACH_BASE_URL.',
  400: 'Check COACH_EXTRA_FIELDS, and that the model has room for the smallest COACH_PROMPT_CHARS.',
  401: 'Check COACH_API_KEY.',
  403: 'Check COACH_API_KEY.',
  404: 'Check COACH_MODEL, and that COACH_BASE_URL ends in /v1.',
};

/** Some templates leave out the opening tag. Reasoning that never closes leaves no answer. */
export const withoutReasoning = (text: string): string =>
  text.replaceAll('\0', '').split('</think>').at(-1)!.split('<think>')[0]!.trim();

export function toCompletion(raw: string, finishReason: string): Completion {
  const text = withoutReasoning(raw);
  if (finishReason === 'content-filter') {
    return {text: '', ending: 'refused'};
  }
  if (text === '') {
    throw new ModelFailure(
      finishReason === 'length'
        ? 'Its output limit ran out before any answer. Raise COACH_MAX_TOKENS or turn reasoning off.'
        : 'Its answer was empty.',
    );
  }
  const isCut = finishReason === 'length' || text.length > LONGEST_ANSWER;
  return {text: text.slice(0, LONGEST_ANSWER), ending: isCut ? 'cut_short' : 'done'};
}

export function toFailure(error: Error & {lastError?: Error}): ModelFailure {
  const {name, statusCode}: Error & {statusCode?: number} = error.lastError ?? error;
  if (name === 'TimeoutError' || name === 'AbortError') {
    return new ModelFailure('It took longer than COACH_TIMEOUT_MS.');
  }
  return new ModelFailure(
    statusCode
      ? `It answered ${statusCode} (${name}). ${HINTS_BY_STATUS[statusCode] ?? ''}`.trim()
      : `No usable reply (${name}).`,
  );
}

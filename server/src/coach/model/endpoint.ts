import type {JSONValue} from 'ai';
import {LONGEST_ANSWER, ModelFailure} from './completion';

export type Prompt = {system: string; messages: {role: 'user' | 'assistant'; content: string}[]};

export type Endpoint = {baseURL: string; apiKey: string | undefined; modelName: string};

export type Call = {
  prompt: Prompt;
  /** Added to the request's JSON. */
  fields: Record<string, JSONValue>;
  signal: AbortSignal;
  /** Asks for a stream, and is given all of the text so far. */
  onText?: (text: string) => void;
};

export type RawReply = {text: string; finishReason: string; tokensRead: number | undefined};

/** Reasoning in tags comes before the answer, and can be far longer. */
const LONGEST_STREAM = 20 * LONGEST_ANSWER;

/** One chat completion, tried again once if the endpoint is busy. It throws the library's own errors. */
export async function callEndpoint(
  {modelName, ...address}: Endpoint,
  {prompt, fields, signal, onText}: Call,
): Promise<RawReply> {
  const [{generateText, streamText}, {createOpenAICompatible}] = await Promise.all([
    import('ai'),
    import('@ai-sdk/openai-compatible'),
  ]);
  const request = {
    ...prompt,
    model: createOpenAICompatible({name: 'coach', includeUsage: true, ...address}).chatModel(
      modelName,
    ),
    providerOptions: {coach: fields},
    maxRetries: 1,
    abortSignal: signal,
  };
  if (!onText) {
    const {text, finishReason, usage} = await generateText(request);
    return {text, finishReason, tokensRead: usage.inputTokens};
  }
  let text = '';
  // By default the library prints an error, and with it the prompt.
  for await (const part of streamText({...request, onError: () => {}}).fullStream) {
    if (part.type === 'error') {
      throw part.error;
    }
    if (part.type === 'text-delta') {
      onText((text += part.text));
    }
    if (text.length > LONGEST_STREAM) {
      return {text, finishReason: 'length', tokensRead: undefined};
    }
    if (part.type === 'finish' && part.rawFinishReason) {
      return {text, finishReason: part.finishReason, tokensRead: part.totalUsage.inputTokens};
    }
  }
  signal.throwIfAborted();
  throw new ModelFailure('Its stream stopped before the end.');
}

import {pino, type DestinationStream, type Logger} from 'pino';
import pretty from 'pino-pretty';
import type {Settings} from './settings';

export type Log = Logger;

/** An error's message can quote SQL parameters, URLs or prompts, so only its kind and stack are kept. */
function describeError(error: Error & {code?: string; cause?: {code?: string}}): object {
  return {
    type: error.name,
    code: error.code ?? error.cause?.code,
    stack: error.stack
      ?.split('\n')
      .filter(line => /^ {4}at .*(:\d+:\d+\)?)$/.test(line))
      .join('\n'),
  };
}

export function createLog(settings: Settings, destination?: DestinationStream): Log {
  const forPeople = () =>
    pretty({sync: true, singleLine: true, ignore: 'pid,hostname', translateTime: 'SYS:HH:MM:ss'});
  return pino(
    {level: settings.logLevel, serializers: {err: describeError}},
    destination ?? (settings.production ? undefined : forPeople()),
  );
}

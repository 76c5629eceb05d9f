import pLimit from 'p-limit';
import type {Clock} from '../../runtime/clock';
import {withinTime} from '../../runtime/time-limit';
import type {DocumentSettings} from '../limits';
import {Unreadable} from '../unreadable';
import {download, fetchName, type DownloadedFile} from './download';

/** Where attachments come from: SAM.gov, or the samples. */
export type FileSource = {
  /** The names of these links, with null for any that could not be learnt in time. */
  names(urls: string[], signal: AbortSignal): Promise<(string | null)[]>;
  file(url: string, signal: AbortSignal): Promise<DownloadedFile>;
};

const NAMES_AT_ONCE = 6;

const isSampleUrl = (url: string): boolean => url.startsWith('sample:');

export function createFileSource(settings: DocumentSettings, clock: Clock): FileSource {
  async function sample(url: string): Promise<DownloadedFile> {
    const {sampleDocument} = await import('../../samples/sample-documents');
    const file = await sampleDocument(url, clock.now());
    if (!file) {
      throw new Unreadable('missing');
    }
    return file;
  }

  const nameOf = async (url: string, signal: AbortSignal): Promise<string | null> =>
    isSampleUrl(url) ? (await sample(url)).name : fetchName(url, settings, signal);

  return {
    names(urls, signal) {
      const inTurn = pLimit(NAMES_AT_ONCE);
      return withinTime(settings.timeLimitMs / 4, signal, inTime =>
        Promise.all(
          urls.map(url =>
            inTurn(withinTime<string | null>, settings.stallMs / 3, inTime, soon =>
              nameOf(url, soon),
            ).catch(() => null),
          ),
        ),
      );
    },
    file: (url, signal) =>
      isSampleUrl(url)
        ? sample(url)
        : withinTime(settings.timeLimitMs, signal, inTime => download(url, settings, inTime)),
  };
}

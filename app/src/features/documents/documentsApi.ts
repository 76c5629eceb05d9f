import type {BidDocument} from '@bidfinder/core/api/documents';
import {ADDED_FILE_MB, ADDED_FILE_TOO_LARGE} from '@bidfinder/core/documents/added-files';
import {MINUTE_MS} from '@bidfinder/core/units/time';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {DETAIL_KEY} from '../bidDetail/bidDetailApi';
import {queryClient} from '../cache/queryClient';
import {request} from '../http/request';
import {RequestError} from '../http/RequestError';
import type {PickedFile} from './pickFiles';

const UPLOAD_WAIT_MS = 10 * MINUTE_MS;

const documentsOf = (noticeId: string): string => `/bids/${encodeURIComponent(noticeId)}/documents`;

/** The bid's own polling then follows the reading. */
export const reloadBids = (): Promise<void> =>
  queryClient.invalidateQueries({queryKey: [DETAIL_KEY]});

/** Asks the server to read an attachment. */
export function useReadRequest(
  noticeId: string,
  documentId: string,
): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => request({method: 'POST', url: `${documentsOf(noticeId)}/${documentId}/read`}),
    onSuccess: reloadBids,
  });
}

/** Safe to repeat: the server keeps the same bytes once. */
export async function sendFile(
  noticeId: string,
  {name, size, read}: PickedFile,
  onProgress: (share: number) => void,
): Promise<BidDocument> {
  if (size !== null && size > ADDED_FILE_MB * 1024 * 1024) {
    throw new RequestError(ADDED_FILE_TOO_LARGE, 'too_large');
  }
  const data = await read().catch(() => {
    throw new RequestError('It could not be opened. Download it to this device first.', 'unopened');
  });
  return request<BidDocument>({
    method: 'POST',
    url: documentsOf(noticeId),
    params: {name},
    headers: {'Content-Type': 'application/octet-stream'},
    data,
    timeout: UPLOAD_WAIT_MS,
    onUploadProgress: ({progress = 0}) => onProgress(progress),
  });
}

export async function removeFile(noticeId: string, documentId: string): Promise<void> {
  await request({method: 'DELETE', url: `${documentsOf(noticeId)}/${documentId}`}).catch(error => {
    // An earlier try whose reply was lost, or another device, has removed it.
    if (!(error instanceof RequestError && error.status === 404)) {
      throw error;
    }
  });
  await reloadBids();
}

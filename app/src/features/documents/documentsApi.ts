import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {queryClient} from '../cache/queryClient';
import {request} from '../http/request';

/** Asks the server to read an attachment. The bid's own polling then follows its progress. */
export function useReadRequest(
  noticeId: string,
  documentId: string,
): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () =>
      request({
        method: 'POST',
        url: `/bids/${encodeURIComponent(noticeId)}/documents/${documentId}/read`,
      }),
    onSuccess: () => queryClient.invalidateQueries({queryKey: ['bid']}),
  });
}

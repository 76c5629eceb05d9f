import {QueryClient, type DefaultOptions} from '@tanstack/react-query';

/** A newer reply is left to the refresh that follows a screen's first frame, so that a tap answers at once. */
const OLD_MS = 30_000;

/** Requests fail at once and the user gets a retry. When to ask again is decided in `freshness.ts`. */
export const QUERY_DEFAULTS = {
  queries: {
    retry: false,
    networkMode: 'always',
    staleTime: 0,
    refetchOnWindowFocus: false,
    refetchOnMount: query => query.isStaleByTime(OLD_MS),
  },
  mutations: {networkMode: 'always'},
} satisfies DefaultOptions;

export const queryClient = new QueryClient({defaultOptions: QUERY_DEFAULTS});

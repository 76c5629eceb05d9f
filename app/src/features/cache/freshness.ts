import {MINUTE_MS} from '@bidfinder/core/units/time';
import {focusManager, QueryClient, type Query} from '@tanstack/react-query';
import {useEffect} from 'react';
import {onComeback} from '../http/reachability';
import {wentUnanswered} from '../http/RequestError';
import {QUERY_DEFAULTS, queryClient} from './queryClient';

/** Lets a new screen draw first, and makes one refresh of several quick moves. */
const AFTER_A_MOVE_MS = 250;

type Screen = {isFocused(): boolean};
type Observer = Query['observers'][number];

/** Shares the app's caches, and marks the queries made through it as one screen's. */
export function clientFor(screen: Screen): QueryClient {
  return new QueryClient({
    queryCache: queryClient.getQueryCache(),
    mutationCache: queryClient.getMutationCache(),
    defaultOptions: {...QUERY_DEFAULTS, queries: {...QUERY_DEFAULTS.queries, meta: {screen}}},
  });
}

/** A query that belongs to no screen, such as the profile's, is always in front. */
const isInFront = ({options}: Observer): boolean =>
  (options.meta?.screen as Screen | undefined)?.isFocused() ?? true;

const isStale = (observer: Observer): boolean => observer.getCurrentResult().isStale;

function refresh(isDue: (observer: Observer) => boolean): Promise<void> {
  return queryClient.refetchQueries(
    {
      type: 'active',
      predicate: ({observers, state}) =>
        observers.some(observer => isInFront(observer) && (!!state.error || isDue(observer))),
    },
    {cancelRefetch: false},
  );
}

/** Fetches again all that is in front and can change. */
export const refreshNow = (): Promise<void> =>
  refresh(({options}) => options.staleTime !== Infinity);

let moving: ReturnType<typeof setTimeout> | undefined;

export function refreshAfterMove(): void {
  clearTimeout(moving);
  moving = setTimeout(() => refresh(isStale), AFTER_A_MOVE_MS);
}

const refreshWhileOpen = (): unknown =>
  focusManager.isFocused() &&
  refresh(observer => !observer.options.refetchInterval && isStale(observer));

const actions = new Set<{getCurrentResult(): {error: unknown}; reset(): void}>();
queryClient.getMutationCache().subscribe(event => {
  if (event.type === 'observerAdded') {
    actions.add(event.observer);
  } else if (event.type === 'observerRemoved') {
    actions.delete(event.observer);
  }
});

function clearConnectionErrors(): void {
  for (const action of actions) {
    if (wentUnanswered(action.getCurrentResult().error)) {
      action.reset();
    }
  }
}

/**
 * The one rule for every screen: what is in front is fetched again when it comes to the front,
 * when the app or the server comes back, and each minute. Mount it once, with `refreshAfterMove`.
 */
export function useFreshScreens(): void {
  useEffect(() => {
    const timer = setInterval(refreshWhileOpen, MINUTE_MS);
    const stop = onComeback(from => {
      void refreshNow();
      if (from === 'outage') {
        clearConnectionErrors();
      }
    });
    return () => {
      clearInterval(timer);
      clearTimeout(moving);
      stop();
    };
  }, []);
}

import type {UseQueryResult} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ComponentProps, ReactElement} from 'react';
import {Banner} from '../ui/Banner';
import {EmptyState} from '../ui/EmptyState';
import {Waiting} from '../ui/Waiting';

type Props<Item> = {
  query: UseQueryResult<Item[]>;
  empty: ComponentProps<typeof EmptyState>;
  children: (item: Item) => ReactElement;
};

/** One of the console's lists, with its loading, empty and failed states. */
export function ConsoleList<Item>({query, empty, children}: Props<Item>): ReactElement {
  if (!query.data) {
    return <Waiting query={query} />;
  }
  return (
    <>
      {query.isError && (
        <Banner
          icon={CloudOff}
          message="Offline. This list may be out of date."
          action={{label: 'Retry', onPress: query.refetch}}
        />
      )}
      {query.data.length === 0 ? <EmptyState {...empty} /> : query.data.map(children)}
    </>
  );
}

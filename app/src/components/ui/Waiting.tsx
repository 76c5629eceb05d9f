import type {UseQueryResult} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {palette} from '../../constants/theme';
import {messageOf} from '../../features/http/RequestError';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

type Props = {
  query: Pick<UseQueryResult<unknown>, 'error' | 'isFetching'> & {refetch: () => unknown};
};

/** Stands in for a query that has no data: a spinner, and after a failure or 10 seconds, a retry. */
export function Waiting({query}: Props): ReactElement {
  if (query.error && !query.isFetching) {
    return (
      <EmptyState icon={CloudOff} title="That didn't load" message={messageOf(query.error)}>
        <Button label="Try again" onPress={query.refetch} />
      </EmptyState>
    );
  }
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={palette.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({spinner: {padding: 48}});

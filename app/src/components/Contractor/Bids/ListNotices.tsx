import type {BidList} from '@bidfinder/core/api/bids';
import {formatInstant} from '@bidfinder/core/units/time';
import type {UseQueryResult} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOnline} from '../../../hooks/useOnline';
import {Banner} from '../../ui/Banner';

type Props = {query: UseQueryResult<BidList>; zone: string};

export const describeAge = (updatedAt: string, zone: string): string =>
  `Updated ${formatInstant(updatedAt, zone)}`;

/** Says when the list may be out of date, and when it is not real. */
export function ListNotices({query: {data: list, error, refetch}, zone}: Props): ReactElement {
  const online = useOnline();
  const troubles = [
    !online && "You're offline.",
    error && "Couldn't refresh.",
    list?.stale && "SAM.gov's latest couldn't be read.",
  ];
  const trouble = troubles.find(Boolean);
  return (
    <View style={styles.notices}>
      {trouble && list?.updatedAt && (
        <View style={styles.notice}>
          <Banner
            icon={CloudOff}
            message={`${describeAge(list.updatedAt, zone)}. ${trouble}`}
            action={{label: 'Retry', onPress: refetch}}
          />
        </View>
      )}
      {list?.sample && (
        <View style={styles.notice}>
          <Banner icon={FlaskConical} tone="blue" message="Sample bids. These jobs are invented." />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({notices: {paddingTop: 14}, notice: {marginBottom: 12}});

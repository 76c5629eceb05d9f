import {tradeInSentence} from '@bidfinder/core/profile/trades';
import {listInWords} from '@bidfinder/core/units/counts';
import {formatInstant} from '@bidfinder/core/units/time';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {OpenBids} from '../../../features/bids/useOpenBids';
import {useOnline} from '../../../hooks/useOnline';
import {Banner} from '../../ui/Banner';

type Props = {open: OpenBids; zone: string};

export const describeAge = (updatedAt: string, zone: string): string =>
  `Updated ${formatInstant(updatedAt, zone)}`;

/** Says when the list may be out of date, and when it is not real. */
export function ListNotices({open, zone}: Props): ReactElement {
  const {updatedAt, stale, sample, missing, error, refetch} = open;
  const online = useOnline();
  const troubles = [
    !online && "You're offline.",
    error && "Couldn't refresh.",
    stale && "SAM.gov's latest couldn't be read.",
  ];
  const trouble = troubles.find(Boolean);
  const gap =
    missing.length > 0
      ? ` Your ${listInWords(missing.map(tradeInSentence))} bids are not here yet.`
      : '';
  return (
    <View style={styles.notices}>
      {!!(trouble || gap) && updatedAt && (
        <View style={styles.notice}>
          <Banner
            icon={CloudOff}
            message={`${describeAge(updatedAt, zone)}.${trouble ? ` ${trouble}` : ''}${gap}`}
            action={{label: 'Retry', onPress: refetch}}
          />
        </View>
      )}
      {sample && (
        <View style={styles.notice}>
          <Banner icon={FlaskConical} tone="blue" message="Sample bids. These jobs are invented." />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({notices: {paddingTop: 14}, notice: {marginBottom: 12}});

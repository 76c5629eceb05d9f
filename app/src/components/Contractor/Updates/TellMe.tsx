import Bell from 'lucide-react-native/icons/bell';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useUpdates} from '../../../features/updates/updatesApi';
import {useMailChoice} from '../../../features/updates/useMailChoice';
import {Announcement} from '../../ui/Announcement';
import {Button} from '../../ui/Button';

/** For an empty list. The bell needs no asking, so what this turns on is the mail. */
export function TellMe(): ReactElement {
  const {offersDelivery} = useUpdates();
  const {mailedTo, choose} = useMailChoice();
  if (offersDelivery && !mailedTo) {
    return (
      <Button
        look="outline"
        icon={Bell}
        label="Tell me when one appears"
        onPress={() => choose(true)}
      />
    );
  }
  return (
    <Announcement kind="smallLabel" ink="green" style={styles.promise}>
      {offersDelivery
        ? `When one appears, it will show under the bell, and we will email ${mailedTo}.`
        : 'When one appears, it will show under the bell.'}
    </Announcement>
  );
}

const styles = StyleSheet.create({promise: {maxWidth: '100%', textAlign: 'center'}});

import type {Update} from '@bidfinder/core/api/updates';
import {useIsFocused} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListCell} from '../../../components/Contractor/Bids/ListCell';
import {DeliveryRow} from '../../../components/Contractor/Updates/DeliveryRow';
import {UpdateCard} from '../../../components/Contractor/Updates/UpdateCard';
import {Banner} from '../../../components/ui/Banner';
import {EmptyState} from '../../../components/ui/EmptyState';
import {Page} from '../../../components/ui/Page';
import {TopBar} from '../../../components/ui/TopBar';
import {Waiting} from '../../../components/ui/Waiting';
import {column, PAGE_MARGIN} from '../../../constants/theme';
import {markSeen, useUpdates} from '../../../features/updates/updatesApi';
import {useNow} from '../../../hooks/useNow';
import {afterFrame} from '../../../utils/afterFrame';

/** Counts all that is shown as seen, and gives the ids that were unseen, so that they stay marked during this look. */
function useUnreadOnArrival(updates: Update[] | undefined): string[] {
  const isInFront = useIsFocused();
  const [unread, setUnread] = useState<string[]>([]);
  useEffect(() => {
    const ids = updates?.flatMap(({id, seen}) => (seen || unread.includes(id) ? [] : [id])) ?? [];
    if (isInFront && ids.length > 0) {
      let isCurrent = true;
      void afterFrame().then(() => {
        if (isCurrent) {
          setUnread([...unread, ...ids]);
          void markSeen(ids);
        }
      });
      return () => {
        isCurrent = false;
      };
    }
  }, [updates, unread, isInFront]);
  return unread;
}

export function UpdatesScreen(): ReactElement {
  const {updates, query} = useUpdates();
  const unread = useUnreadOnArrival(updates);
  const {zone} = useNow();
  return (
    <Page fixed header={<TopBar title="Updates" />}>
      <FlashList
        CellRendererComponent={ListCell}
        data={updates}
        overrideProps={FIRST_BATCH}
        extraData={unread}
        keyExtractor={({id}) => id}
        renderItem={({item}) => (
          <View style={styles.row}>
            <UpdateCard update={item} isNew={!item.seen || unread.includes(item.id)} zone={zone} />
          </View>
        )}
        maintainVisibleContentPosition={NO_ANCHORING}
        ListHeaderComponent={
          <View style={[styles.row, styles.top]}>
            {updates && query.error && (
              <Banner
                icon={CloudOff}
                message="Couldn't refresh. There may be newer updates."
                action={{label: 'Retry', onPress: query.refetch}}
              />
            )}
            <DeliveryRow />
          </View>
        }
        ListEmptyComponent={
          updates ? (
            <EmptyState
              icon={Bell}
              title="No updates yet"
              message="New jobs in your trade and radius show here. So do changes and near dates on bids that you saved or scored Go."
            />
          ) : (
            <Waiting query={query} />
          )
        }
      />
    </Page>
  );
}

/** New updates come at the top, and must not stay scrolled out of sight. */
const NO_ANCHORING = {disabled: true};

/** A phone's screenful, so that it is measured in one pass. */
const FIRST_BATCH = {initialDrawBatchSize: 5};

const styles = StyleSheet.create({
  row: {...column, paddingHorizontal: PAGE_MARGIN, paddingBottom: 12},
  top: {paddingTop: 14, gap: 12},
});

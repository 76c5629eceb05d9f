import {arrange, groupList, toEntries} from '@bidfinder/core/bids/list';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {BidCard} from '../../../components/Contractor/Bids/BidCard';
import {ListCell} from '../../../components/Contractor/Bids/ListCell';
import {ListControls} from '../../../components/Contractor/Bids/ListControls';
import {ListFoot} from '../../../components/Contractor/Bids/ListFoot';
import {ListHeading} from '../../../components/Contractor/Bids/ListHeading';
import {describeAge, ListNotices} from '../../../components/Contractor/Bids/ListNotices';
import {
  keyOf,
  kindOf,
  openRows,
  savedRows,
  type ListRow,
} from '../../../components/Contractor/Bids/listRows';
import {NothingFound} from '../../../components/Contractor/Bids/NothingFound';
import {Page} from '../../../components/ui/Page';
import {TextLink} from '../../../components/ui/TextLink';
import {Txt} from '../../../components/ui/Txt';
import {Waiting} from '../../../components/ui/Waiting';
import {column, PAGE_MARGIN} from '../../../constants/theme';
import {useBidList} from '../../../features/bids/bidsApi';
import {useLastLook} from '../../../features/bids/useLastLook';
import {refreshNow} from '../../../features/cache/freshness';
import {useContractor} from '../../../features/profile/contractor';
import {useSavedBids} from '../../../features/saved/savedApi';
import {useLatestScorecards} from '../../../features/scorecards/scorecardsApi';
import {useNow} from '../../../hooks/useNow';
import {useDeviceState} from '../../../store/deviceStore';
import {countOf} from '../../../utils/plural';
import {textScale} from '../../../utils/textScale';
import {showSuccess} from '../../../utils/toasts';

/** On a shorter screen, or with large text, the header scrolls away with the list. */
const ROOM_FOR_FIXED_HEADER = 540;
/** The phones' own default. A browser's is twice that, which slows each change of radius or sort. */
const DRAW_DISTANCE = 250;
const NO_ANCHORING = {disabled: true};

export function BidsScreen(): ReactElement {
  const {trade, lat, lon, radiusMiles: radius} = useContractor();
  const sort = useDeviceState(state => state.list.sort);
  const hideReserved = useDeviceState(state => state.list.hideReserved);
  const [search, setSearch] = useState('');
  const [savedOnly, setSavedOnly] = useState(false);
  const [unfolded, setUnfolded] = useState(false);
  const [refreshing, setRefreshing] = useState(false);
  const {now, zone} = useNow();
  const query = useBidList(trade);
  const list = query.data;
  const saved = useSavedBids();
  const scorecards = useLatestScorecards();
  const lastLook = useLastLook(trade, list);
  const headerIsFixed = useWindowDimensions().height / textScale() >= ROOM_FOR_FIXED_HEADER;
  const scroller = useRef<FlashListRef<ListRow>>(null);

  const choices = useMemo(
    () => ({radius, sort, search, hideReserved}),
    [radius, sort, search, hideReserved],
  );
  const groups = useMemo(() => list && groupList(list, {lat, lon}), [list, lat, lon]);
  const arranged = useMemo(() => groups && arrange(groups, choices, now), [groups, choices, now]);
  const rows = useMemo(() => {
    if (savedOnly) {
      return savedRows(toEntries(saved, {lat, lon}), choices, now);
    }
    return arranged ? openRows(arranged, trade, unfolded) : [];
  }, [savedOnly, saved, lat, lon, choices, now, arranged, trade, unfolded]);

  useEffect(() => {
    if (headerIsFixed) {
      scroller.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [choices, savedOnly, trade, headerIsFixed]);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    const [{data, isError}] = await Promise.all([query.refetch(), refreshNow()]);
    setRefreshing(false);
    if (!isError && data?.updatedAt && !data.stale) {
      showSuccess(`You have the latest list. ${describeAge(data.updatedAt, zone)}.`);
    } else {
      scroller.current?.scrollToOffset({offset: 0});
    }
  }

  function contentOf(row: ListRow): ReactElement {
    if ('bid' in row) {
      const {bid} = row;
      return (
        <BidCard
          entry={row}
          lastLook={lastLook}
          result={scorecards.get(bid.jobId)?.result}
          sample={bid.sample ?? list?.sample ?? false}
          now={now}
          zone={zone}
        />
      );
    }
    switch (row.kind) {
      case 'heading':
        return (
          <Txt kind="strong" role="heading" style={styles.heading}>
            {row.text}
          </Txt>
        );
      case 'fold':
        return (
          <TextLink
            icon={unfolded ? ChevronUp : ChevronDown}
            ink="ink"
            aria-expanded={unfolded}
            label={`${countOf(row.count, 'job')} under your trade's code, but other work`}
            onPress={() => setUnfolded(!unfolded)}
          />
        );
      case 'empty':
        return (
          <NothingFound choices={choices} wider={arranged?.wider ?? null} savedOnly={savedOnly} />
        );
    }
  }

  const header = (
    <ListHeading
      arranged={arranged}
      savedCount={savedOnly ? saved.length : null}
      onToggleSaved={() => setSavedOnly(!savedOnly)}>
      <ListControls choices={choices} savedOnly={savedOnly} onSearch={setSearch} />
    </ListHeading>
  );

  return (
    <Page fixed header={headerIsFixed && header}>
      <FlashList
        id="bid-list"
        ref={scroller}
        CellRendererComponent={ListCell}
        data={rows}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={({item}) => <View style={styles.row}>{contentOf(item)}</View>}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshing={refreshing}
        onRefresh={refresh}
        ListHeaderComponent={
          <>
            {!headerIsFixed && header}
            <View style={styles.row}>
              <ListNotices query={query} zone={zone} />
            </View>
          </>
        }
        ListEmptyComponent={<Waiting query={query} />}
        ListFooterComponent={
          arranged && !savedOnly ? (
            <View style={styles.row}>
              <ListFoot arranged={arranged} onRefresh={refresh} />
            </View>
          ) : null
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  row: {...column, paddingHorizontal: PAGE_MARGIN},
  heading: {marginBottom: 10},
});

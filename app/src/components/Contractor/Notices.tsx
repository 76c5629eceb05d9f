import {useIsFocused} from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {column, PAGE_MARGIN} from '../../constants/theme';
import {usePremiumEnd} from '../../features/billing/usePremiumEnd';
import {callTime} from '../../features/schedule/callWords';
import {useBookings} from '../../features/schedule/scheduleApi';
import {useNow} from '../../hooks/useNow';
import {callsSlice} from '../../store/callsSlice';
import {remember, useDeviceState} from '../../store/deviceStore';
import {Banner} from '../ui/Banner';
import {PageNotice} from '../ui/Page';

type Notice = Pick<ComponentProps<typeof Banner>, 'icon' | 'tone' | 'message'> & {
  dismiss: () => void;
};

function NoticeBar({dismiss, ...notice}: Notice): ReactElement | null {
  return useIsFocused() ? (
    <SafeAreaView edges={['left', 'right']} style={styles.bar}>
      <Banner {...notice} action={{label: 'OK', onPress: dismiss}} />
    </SafeAreaView>
  ) : null;
}

function useNotice(): Notice | null {
  const {zone} = useNow();
  const seen = useDeviceState(({calls}) => calls.seenCancelled);
  const cancelled = useBookings().data?.find(
    ({id, cancelledBy}) => cancelledBy === 'adviser' && !seen.includes(id),
  );
  const premium = usePremiumEnd();
  if (cancelled) {
    return {
      icon: CalendarX,
      tone: 'red',
      message: `The adviser cancelled your call on ${callTime(cancelled.startAt, zone)}. Pick another time in Schedule.`,
      dismiss: () => remember(callsSlice.actions.cancellationSeen(cancelled.id)),
    };
  }
  return premium.ended
    ? {
        icon: Clock,
        message: 'Your Premium has ended. Settings shows your plan.',
        dismiss: premium.dismiss,
      }
    : null;
}

/** What happened while the contractor was not looking. It stands on whichever screen is in front, one at a time, until dismissed. */
export function Notices({children}: {children: ReactNode}): ReactElement {
  const notice = useNotice();
  return <PageNotice value={notice && <NoticeBar {...notice} />}>{children}</PageNotice>;
}

const styles = StyleSheet.create({bar: {...column, paddingHorizontal: PAGE_MARGIN, paddingTop: 8}});

import type {Booking} from '@bidfinder/core/api/scheduling';
import {hasEnded} from '@bidfinder/core/scheduling/scheduling';
import {formatInstant, type Instant} from '@bidfinder/core/units/time';
import type {Tone} from '../../constants/theme';

export const SAMPLE_WARNING = 'Sample times, for trying the app. No adviser will join.';

/** "Fri, Jan 8, 2:00 PM MST" */
export const callTime = (startAt: Instant, zone: string): string =>
  formatInstant(startAt, zone, 'ddd, MMM D');

export function standingOf(booking: Booking, now: number): {label: string; tone: Tone} {
  if (booking.status === 'cancelled') {
    return {
      label: booking.cancelledBy === 'adviser' ? 'Cancelled by the adviser' : 'Cancelled',
      tone: 'red',
    };
  }
  return hasEnded(booking.startAt, now)
    ? {label: 'Ended', tone: 'grey'}
    : {label: 'Booked', tone: 'green'};
}

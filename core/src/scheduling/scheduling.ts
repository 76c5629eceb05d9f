import {HOUR_MS, inZone, localDay, MINUTE_MS, type Instant} from '../units/time';
import {visibleText} from '../units/typed-text';

export const SLOT_MINUTES = 30;
export const CANCEL_NOTICE_HOURS = 2;
export const MAX_NAME_LENGTH = 100;
export const MAX_TOPIC_LENGTH = 500;
export const MAX_MEETING_URL_LENGTH = 2000;

export const NAME_HINT = 'Enter your name';
export const MEETING_URL_HINT = 'Enter the whole meeting link, starting with https://';

const msOf = (instant: Instant): number => new Date(instant).getTime();

export function lastCancelTime(startAt: Instant): number {
  return msOf(startAt) - CANCEL_NOTICE_HOURS * HOUR_MS;
}

export function canCancel(startAt: Instant, now: Instant): boolean {
  return msOf(now) <= lastCancelTime(startAt);
}

export function hasEnded(startAt: Instant, now: Instant): boolean {
  return msOf(now) >= msOf(startAt) + SLOT_MINUTES * MINUTE_MS;
}

/** The month whose free booking is in use at an instant, as YYYY-MM. */
export function allowanceMonth(now: Instant, zone: string): string {
  return inZone(now, zone).format('YYYY-MM');
}

/** One https link with no sign-in name before its host; null for anything else. */
export function readMeetingUrl(text: string): string | null {
  const url = visibleText(text).replace(/^https:/i, 'https:');
  const whole = /^https:\/\/[a-z\d-]+(\.[a-z\d-]+)+(:\d{1,5})?([/?#]\S*)?$/i;
  return url.length <= MAX_MEETING_URL_LENGTH && whole.test(url) ? url : null;
}

/** Slots that are in time order, under their calendar day (YYYY-MM-DD) in a zone. */
export function groupByDay<Slot extends {startAt: string}>(
  slots: readonly Slot[],
  zone: string,
): {day: string; slots: Slot[]}[] {
  const days = new Map<string, Slot[]>();
  for (const slot of slots) {
    const day = localDay(slot.startAt, zone);
    days.set(day, [...(days.get(day) ?? []), slot]);
  }
  return [...days].map(([day, ofDay]) => ({day, slots: ofDay}));
}

import {dueDay} from '../bids/deadline';
import type {FirmDate} from '../bids/firm-dates';
import {DAY_MS, daysBetween, fromWallClock, localDay, type Instant} from '../units/time';

/** Three, so that word of a Monday comes on a working day. */
export const NEAR_WITHIN_DAYS = 3;
export const RENEWAL_WARNING_DAYS = [30, 60] as const;
export const REGISTRATION_DAYS = 365;

const DIGEST_HOUR = '06:00';

/** The YYYY-MM-DD that is so many days from another. */
export const dayAfter = (day: string, days: number): string =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

/** 6:00 on the zone's day that holds `now`. It may be still to come. */
export const digestTimeOfDay = (now: Instant, zone: string, daysLater = 0): Date =>
  fromWallClock(`${dayAfter(localDay(now, zone), daysLater)}T${DIGEST_HOUR}`, zone).toDate();

/** The digest that will hold an update made at `now`. */
export function nextDigestTime(now: Instant, zone: string): Date {
  const today = digestTimeOfDay(now, zone);
  return today > new Date(now) ? today : digestTimeOfDay(now, zone, 1);
}

export const dayOfFirmDate = (date: FirmDate, zone: string): string =>
  date.kind === 'deadline' ? dueDay(date, zone) : date.day;

export function isAhead(date: FirmDate, now: Instant, zone: string): boolean {
  return date.kind === 'deadline'
    ? Date.parse(date.deadlineAt) > new Date(now).getTime()
    : date.day >= localDay(now, zone);
}

export const isNear = (date: FirmDate, now: Instant, zone: string): boolean =>
  isAhead(date, now, zone) &&
  daysBetween(localDay(now, zone), dayOfFirmDate(date, zone)) <= NEAR_WITHIN_DAYS;

export const registrationEndsOn = (activeOn: string): string =>
  dayAfter(activeOn, REGISTRATION_DAYS);

/** The last warning that has come due. One that was slept through is not made up, and none comes after the end. */
export function renewalWarningOn(today: string, activeOn: string): number | null {
  const daysLeft = daysBetween(today, registrationEndsOn(activeOn));
  return daysLeft < 0 ? null : (RENEWAL_WARNING_DAYS.find(days => daysLeft <= days) ?? null);
}

/** A day of slack covers every zone. */
export const canBeActiveOn = (day: string, now: Instant): boolean =>
  Date.parse(day) <= new Date(now).getTime() + DAY_MS;

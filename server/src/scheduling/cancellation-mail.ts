import {DAY_MS, formatInstant} from '@bidfinder/core/units/time';
import {and, eq} from 'drizzle-orm';
import type {Mail, Mailer} from '../mail/mailer';
import type {Needs} from '../needs';
import {profiles} from '../profiles/tables';
import {bookings, slots} from './tables';

export type MailNeeds = Needs<'db' | 'clock' | 'log'> & {mailer: Mailer};

const cancelledMail = (to: string, when: string): Mail => ({
  to,
  subject: `Your adviser call on ${when} is cancelled`,
  text: [
    `The adviser has cancelled your call on ${when}.`,
    'It does not count as your free call. To pick another time, open the Schedule tab in Federal Bid Finder.',
  ].join('\n\n'),
});

/** Mails each adviser's cancellation once, where the contractor has linked an address. A failure stays due until a day after the call. */
export async function mailCancellations({db, clock, log, mailer}: MailNeeds): Promise<void> {
  const due = await db
    .select({
      id: bookings.id,
      startAt: slots.startAt,
      email: profiles.email,
      zone: profiles.timeZone,
    })
    .from(bookings)
    .innerJoin(slots, eq(slots.id, bookings.slotId))
    .innerJoin(profiles, eq(profiles.id, bookings.profileId))
    .where(eq(bookings.mailDue, true));
  for (const {id, startAt, email, zone} of due) {
    const setDue = (mailDue: boolean) =>
      db
        .update(bookings)
        .set({mailDue})
        .where(and(eq(bookings.id, id), eq(bookings.mailDue, !mailDue)))
        .returning({id: bookings.id});
    const [isOurs] = await setDue(false);
    if (isOurs && email && clock.now().getTime() < startAt.getTime() + DAY_MS) {
      const when = formatInstant(startAt, zone, 'ddd, MMM D');
      await mailer.send(cancelledMail(email, when)).catch(async err => {
        log.warn({err, bookingId: id}, 'A cancellation could not be mailed');
        await setDue(true);
      });
    }
  }
}

import {eq} from 'drizzle-orm';
import {movePurchases} from '../billing/move-data';
import {calendarAddresses} from '../calendar/tables';
import {checklistTicks} from '../checklist/tables';
import {moveCoachData} from '../coach/move-data';
import type {Db} from '../database/database';
import {moveAddedFiles} from '../documents/added/added-files';
import {moveRowsOf} from '../profiles/owned-rows';
import {tradeColumns, tradesOfRow, type ProfileRow} from '../profiles/profiles';
import {profiles, sessions} from '../profiles/tables';
import {moveRegistration} from '../registration/move-data';
import {savedBids} from '../saved/tables';
import {moveBookings} from '../scheduling/move-data';
import {scorecards} from '../scorecards/tables';
import {moveUpdates} from '../updates/move-data';
import {moveWorksheets} from '../worksheets/store';

/** The device's token goes on working, so a lost reply or a request in flight cannot sign it out. */
async function moveSessions(tx: Db, fromProfileId: string, toProfileId: string): Promise<void> {
  await tx
    .update(sessions)
    .set({profileId: toProfileId})
    .where(eq(sessions.profileId, fromProfileId));
}

const MOVES = [
  moveSessions,
  moveRegistration,
  moveRowsOf(scorecards),
  moveRowsOf(savedBids),
  moveRowsOf(checklistTicks),
  moveWorksheets,
  moveAddedFiles,
  moveCoachData,
  movePurchases,
  moveBookings,
  moveUpdates,
  moveRowsOf(calendarAddresses),
];

function fillBlanks(linked: ProfileRow, anonymous: ProfileRow): Partial<ProfileRow> {
  const {zip, lat, lon, city, state, timeZone, radiusMiles} = linked.zip ? linked : anonymous;
  return {
    ...{zip, lat, lon, city, state, timeZone, radiusMiles},
    ...tradeColumns(tradesOfRow(linked.trade ? linked : anonymous)),
    certifications: linked.certifications ?? anonymous.certifications,
    emailUpdates: linked.emailUpdates || anonymous.emailUpdates,
    samActiveOn: [linked.samActiveOn, anonymous.samActiveOn].filter(Boolean).sort().at(-1) ?? null,
    crewSize: linked.crewSize ?? anonymous.crewSize,
    bondingCapacityUsd: linked.bondingCapacityUsd ?? anonymous.bondingCapacityUsd,
  };
}

/** Moves all that an anonymous profile holds into a linked one, and deletes it. Lock both first. */
export async function mergeProfiles(
  tx: Db,
  anonymous: ProfileRow,
  linked: ProfileRow,
): Promise<ProfileRow> {
  for (const move of MOVES) {
    await move(tx, anonymous.id, linked.id);
  }
  await tx.delete(profiles).where(eq(profiles.id, anonymous.id));
  const [merged] = await tx
    .update(profiles)
    .set(fillBlanks(linked, anonymous))
    .where(eq(profiles.id, linked.id))
    .returning();
  return merged!;
}

import {hash} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {countOf} from '@bidfinder/core/units/counts';
import {UPDATE_KINDS} from '@bidfinder/core/updates/updates';
import mustache from 'mustache';
import type {Mail} from '../mail/mailer';
import type {ProfileRow} from '../profiles/profiles';
import {shippedFile} from '../runtime/paths';
import {oneLine} from '../text/one-line';
import type {OwnUpdate} from './inbox';

const MOST_NEW_JOBS = 25;

export type MailLinks = {home(): string; unsubscribe(profileId: string): string};

export const readMailTemplate = (name: string): Promise<string> =>
  readFile(shippedFile(`data/mail/${name}`), 'utf8');

/** All that concerns their own jobs comes first and whole. Only new jobs are cut short. */
function viewOf(told: OwnUpdate[]) {
  const newJobs = told.filter(({kind}) => kind === 'new_job');
  const own = told
    .filter(({kind}) => kind !== 'new_job')
    .sort((a, b) => UPDATE_KINDS.indexOf(a.kind) - UPDATE_KINDS.indexOf(b.kind));
  return {
    updates: [...own, ...newJobs.slice(0, MOST_NEW_JOBS)].map(update => ({
      ...update,
      title: oneLine(update.title),
      lines: update.lines.map(oneLine),
    })),
    more: Math.max(0, newJobs.length - MOST_NEW_JOBS),
  };
}

/** The subject has our own words only. */
function subjectOf(told: OwnUpdate[]): string {
  const newJobs = told.filter(({kind}) => kind === 'new_job').length;
  const counted = (count: number, noun: string) => (count === 0 ? [] : [countOf(count, noun)]);
  const parts = [...counted(newJobs, 'new job'), ...counted(told.length - newJobs, 'update')];
  return `${parts.join(' and ')} from Federal Bid Finder`;
}

export async function createComposer(
  links: MailLinks,
): Promise<(profile: ProfileRow, told: OwnUpdate[]) => Mail> {
  const [text, html] = await Promise.all([
    readMailTemplate('digest.txt'),
    readMailTemplate('digest.html'),
  ]);
  return ({id, email}, told) => {
    const [home, unsubscribe, subject] = [links.home(), links.unsubscribe(id), subjectOf(told)];
    const view = {...viewOf(told), home, unsubscribe, subject};
    const contents = [id, ...told.map(update => `${update.id} ${update.createdAt}`)].join();
    return {
      to: email!,
      subject,
      text: mustache.render(text, view, {}, {escape: String}),
      html: mustache.render(html, view, {}, {escape: escapeHtml}),
      // The same for a second sending, which many mailboxes then drop.
      messageId: `<digest.${hash('sha1', contents)}@${new URL(home).hostname}>`,
      headers: {
        'List-Unsubscribe': {prepared: true, value: `<${unsubscribe}>`},
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        'Auto-Submitted': 'auto-generated',
      },
    };
  };
}

/** Mustache's own also escapes slashes, and some mail filters then no longer see a link as one. */
const escapeHtml = (text: unknown): string =>
  mustache.escape(String(text)).replaceAll('&#x2F;', '/');

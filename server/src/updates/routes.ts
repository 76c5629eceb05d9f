import {NoContent} from '@bidfinder/core/api/schema';
import {SeenUpdates, Updates} from '@bidfinder/core/api/updates';
import type {Api} from '../http/api';
import {publicUrlOf} from '../http/public-url';
import type {Mailer} from '../mail/mailer';
import type {Needs} from '../needs';
import {hasPublicUrl} from '../runtime/settings';
import {keepMakingUpdates, keepSendingDigests, type MakerNeeds} from './background';
import {createComposer} from './digest-mail';
import {listUpdates, markSeen} from './inbox';
import {serveUnsubscribe} from './unsubscribe';

type UpdateNeeds = MakerNeeds & Needs<'settings'> & {mailer: Mailer};

export async function updateRoutes(api: Api, services: UpdateNeeds): Promise<void> {
  const {db, settings, log} = services;
  const offersDelivery = hasPublicUrl(settings);

  api.get(
    '/updates',
    {schema: {summary: "The caller's updates, newest first", response: {200: Updates}}},
    async ({account}) => ({updates: await listUpdates(services, account), offersDelivery}),
  );

  api.post(
    '/updates/seen',
    {schema: {summary: 'Mark updates as seen', body: SeenUpdates, response: {204: NoContent}}},
    async ({account, body}, reply) => {
      await markSeen(db, account.id, body.ids);
      return reply.code(204).send(null);
    },
  );

  keepMakingUpdates(api, services);
  // A link in an earlier mail goes on working, whatever the settings are now.
  const unsubscribePath = await serveUnsubscribe(api, services);
  if (!offersDelivery) {
    log.warn('PUBLIC_URL is not set, so no digests and no calendar addresses are offered.');
    return;
  }
  const compose = await createComposer({
    home: () => `${publicUrlOf(api, settings)}/`,
    unsubscribe: profileId => publicUrlOf(api, settings) + unsubscribePath(profileId),
  });
  keepSendingDigests(api, {...services, compose});
}

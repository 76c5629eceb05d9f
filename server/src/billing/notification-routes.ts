import {OneOf} from '@bidfinder/core/api/schema';
import {Type} from '@sinclair/typebox';
import {PUBLIC, type Api} from '../http/api';
import {HttpError} from '../http/errors';
import type {BillingNeeds} from './needs';
import {closePurchase, recordPurchase} from './record';
import {ReceiptRefused, type Purchase} from './store';

const Received = {200: Type.Object({})};

/**
 * A notification only says that something changed. Whatever its type, the purchase is read again, so
 * repeats and order do not matter. A store sends again until it gets a 200.
 */
export function notificationRoutes(api: Api, services: BillingNeeds): void {
  const {db, clock, stores} = services;
  const {app_store: appStore, play_store: playStore} = stores;

  async function record(askStore: () => Promise<Purchase>): Promise<void> {
    await recordPurchase(services, askStore).catch((error: unknown) => {
      if (!(error instanceof ReceiptRefused)) {
        throw error;
      }
    });
  }

  if (appStore) {
    api.post(
      '/notifications/app-store/:environment',
      {
        config: PUBLIC,
        schema: {
          summary: 'App Store Server Notifications, version 2',
          params: Type.Object({environment: OneOf(['production', 'sandbox'])}),
          body: Type.Object({signedPayload: Type.String()}),
          response: Received,
        },
      },
      async ({params, body}) => {
        const store = await appStore();
        const pointer = await store.readNotification(
          body.signedPayload,
          params.environment === 'sandbox',
        );
        if (pointer) {
          await record(() => store.read(pointer));
        }
        return {};
      },
    );
  }

  if (playStore) {
    api.post(
      '/notifications/play-store',
      {
        config: PUBLIC,
        schema: {
          summary: "Google Play's real-time developer notifications, by Pub/Sub push",
          body: Type.Object({message: Type.Object({data: Type.Optional(Type.String())})}),
          response: Received,
        },
      },
      async ({headers, body}) => {
        const store = await playStore();
        const idToken = headers.authorization?.split(' ')[1];
        if (!idToken || !(await store.isOurPush(idToken))) {
          throw new HttpError(403, 'forbidden', 'This push is not from our Pub/Sub subscription.');
        }
        const news = store.readNotification(body.message.data ?? '');
        if (news?.voided) {
          await closePurchase(db, news.pointer, {state: 'refunded'}, clock.now());
        } else if (news) {
          await record(() => store.read(news.pointer));
        }
        return {};
      },
    );
  }
}

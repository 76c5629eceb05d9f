import {Claim, ClaimReply, Plan} from '@bidfinder/core/api/billing';
import type {Api} from '../http/api';
import {planOf, toEntitlement} from './access';
import type {BillingNeeds} from './needs';
import {notificationRoutes} from './notification-routes';
import {limitChecks} from './payer-limits';
import {keepPurchasesCurrent} from './recheck';
import {recordPurchase} from './record';
import {ReceiptRefused, requireProduct, StoreUnavailable} from './store';
import {testStoreRoutes} from './test-store-routes';

export async function billingRoutes(api: Api, services: BillingNeeds): Promise<void> {
  const {clock, stores} = services;

  api.addHook('onError', async (request, _reply, error) => {
    if (error instanceof StoreUnavailable) {
      request.log.warn({reason: error.reason}, 'A store could not be asked');
    } else if (error instanceof ReceiptRefused) {
      // A wrong bundle id, package name or root certificate shows only like this.
      request.log.warn({route: request.routeOptions.url}, 'A receipt was refused');
    }
  });

  api.get(
    '/entitlements',
    {schema: {summary: 'The plan, and the purchases behind it', response: {200: Plan}}},
    ({account}) => planOf(services, account.id),
  );

  api.post(
    '/entitlements',
    {
      schema: {
        summary: 'Check a receipt with its store and record it',
        description: '200 even if it has expired or was refunded; 202 while payment is pending.',
        body: Claim,
        response: {200: ClaimReply, 202: ClaimReply},
      },
    },
    async (request, reply) => {
      const {source, receipt} = request.body;
      const productId = requireProduct(request.body.productId);
      const store = await stores[source]?.();
      if (!store) {
        // A real buyer's receipt will pass once the operator sets the store up. A test receipt never will.
        throw source === 'local'
          ? new ReceiptRefused('This server does not take test store receipts.')
          : new StoreUnavailable(`${source} is not set up`);
      }
      await limitChecks(services, request);
      const profileId = request.account.id;
      const row = await recordPurchase(services, () => store.verify(productId, receipt), profileId);
      return reply.code(row.state === 'pending' ? 202 : 200).send({
        ...(await planOf(services, profileId)),
        entitlement: toEntitlement(row, clock.now()),
      });
    },
  );

  notificationRoutes(api, services);
  keepPurchasesCurrent(api, services);
  await testStoreRoutes(api, services);
}

import type {StoreSource} from '@bidfinder/core/billing/products';

export {mayStillBeApproved, testStore as storefront} from './testStore.web';

export const STORE_SOURCE: StoreSource = 'local';

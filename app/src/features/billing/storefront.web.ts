import type {StoreSource} from '@bidfinder/core/billing/products';

export {testStore as storefront} from './testStore.web';

export const STORE_SOURCE: StoreSource = 'local';

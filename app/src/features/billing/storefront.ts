import type {StoreSource} from '@bidfinder/core/billing/products';
import {Platform} from 'react-native';

export {default as storefront} from '../../../modules/store-billing/src/NativeStoreBilling';

export const STORE_SOURCE: StoreSource = Platform.OS === 'ios' ? 'app_store' : 'play_store';

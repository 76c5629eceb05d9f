import type {StoreSource} from '@bidfinder/core/billing/products';
import {DAY_MS} from '@bidfinder/core/units/time';
import {Platform} from 'react-native';
import type {PendingPurchase} from '../../store/planSlice';
import {serverNow} from '../http/serverClock';

export {default as storefront} from '../../../modules/store-billing/src/NativeStoreBilling';

export const STORE_SOURCE: StoreSource = Platform.OS === 'ios' ? 'app_store' : 'play_store';

/** The App Store never says that an Ask to Buy request was declined, and drops it after a day. */
export const mayStillBeApproved = ({since}: PendingPurchase): boolean =>
  serverNow() < since + DAY_MS;

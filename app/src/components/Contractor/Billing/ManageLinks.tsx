import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactNode} from 'react';
import {usePlan} from '../../../features/billing/planApi';
import {liveSubscriptions, manageUrl} from '../../../features/billing/planWords';
import {STORE_NAMES} from '../../../features/billing/productWords';
import {openExternal} from '../../../utils/openExternal';
import {TextLink} from '../../ui/TextLink';

/** The store's page for each subscription, which is the only place to cancel it. */
export function ManageLinks(): ReactNode {
  const plan = usePlan().data;
  return (plan ? liveSubscriptions(plan) : []).map((subscription, index) => {
    const url = manageUrl(subscription);
    return (
      url !== null && (
        <TextLink
          key={index}
          role="link"
          icon={ExternalLink}
          label={`Manage subscription in ${STORE_NAMES[subscription.source]}`}
          onPress={() => openExternal(url)}
        />
      )
    );
  });
}

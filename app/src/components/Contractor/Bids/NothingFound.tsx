import type {Arrangement, ListChoices} from '@bidfinder/core/bids/list';
import {RADIUS_CHOICES} from '@bidfinder/core/places/distance';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {setPreference} from '../../../features/profile/profileApi';
import {countOf} from '../../../utils/plural';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';

type Props = {choices: ListChoices; wider: Arrangement['wider']; savedOnly: boolean};

export function NothingFound({choices: {radius, search}, wider, savedOnly}: Props): ReactElement {
  const sought = search.trim();
  if (savedOnly) {
    return sought ? (
      <EmptyState icon={SearchX} title={`No saved bids match “${sought}”`} />
    ) : (
      <EmptyState
        icon={Bookmark}
        title="No saved bids yet"
        message="Save a bid from its page to keep it here, also offline."
      />
    );
  }
  const what = sought ? `No open bids match “${sought}”` : 'No open bids for your trade';
  const icon = sought ? SearchX : MapPinned;
  if (radius === null) {
    return <EmptyState icon={icon} title={what} message="New jobs are posted every working day." />;
  }
  const next = wider
    ? wider.radius
    : (RADIUS_CHOICES.find(choice => choice !== null && choice > radius) ?? null);
  const where = next === null ? 'at any distance' : `within ${next} miles`;
  return (
    <EmptyState
      icon={icon}
      title={`${what} within ${radius} miles`}
      message={
        wider
          ? `${countOf(wider.more, 'bid')} ${wider.more === 1 ? 'is' : 'are'} open ${where}.`
          : 'None is open further out either. New jobs are posted every working day.'
      }>
      <Button
        label={next === null ? 'Widen to any distance' : `Widen to ${next} miles`}
        onPress={() => setPreference('radiusMiles', next)}
      />
    </EmptyState>
  );
}

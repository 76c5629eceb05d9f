import type {Arrangement, ListChoices} from '@bidfinder/core/bids/list';
import {describeNothing} from '@bidfinder/core/bids/list-words';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {setPreference} from '../../../features/profile/profileApi';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {TellMe} from '../Updates/TellMe';

type Props = {
  choices: ListChoices;
  /** Left out while only saved bids show. */
  arranged?: Arrangement;
  savesLoaded: boolean;
  onClearSearch: () => void;
};

export function NothingFound({choices, arranged, savesLoaded, onClearSearch}: Props): ReactElement {
  const sought = choices.search.trim();
  const showAll = !!sought && (
    <Button look="outline" label="Stop searching" onPress={onClearSearch} />
  );
  if (!arranged && !savesLoaded) {
    return (
      <EmptyState
        icon={CloudOff}
        title="Your saved bids have not loaded yet"
        message="They show here once the server answers."
      />
    );
  }
  if (!arranged) {
    return sought ? (
      <EmptyState icon={SearchX} title={`No saved bids match “${sought}”`}>
        {showAll}
      </EmptyState>
    ) : (
      <EmptyState
        icon={Bookmark}
        title="No saved bids yet"
        message="Save a bid from its page to keep it here, also offline."
      />
    );
  }
  const {title, message, widen} = describeNothing(arranged, choices);
  return (
    <EmptyState icon={sought ? SearchX : MapPinned} title={title} message={message}>
      {widen && (
        <Button label={widen.label} onPress={() => setPreference('radiusMiles', widen.radius)} />
      )}
      {showAll || <TellMe />}
    </EmptyState>
  );
}

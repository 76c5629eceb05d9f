import {useNavigation} from '@react-navigation/native';
import type {ContractorRoutes, ScreenProps} from '../../../types/routes';

type Place = Omit<ContractorRoutes['Bid'], 'noticeId'>;

/** Opens a passage or the Coach on top of this screen, so that Back returns to it as it was. */
export function useOpenBid(noticeId: string): (place: Place) => void {
  const navigation = useNavigation<ScreenProps<'Bid'>['navigation']>();
  return place => navigation.push('Bid', {noticeId, ...place});
}

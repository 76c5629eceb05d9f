import type {StepStatus} from '@bidfinder/core/profile/registration';
import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {Tone} from '../../../constants/theme';

export const STATUS_LOOKS: Record<StepStatus, {label: string; tone: Tone; icon: LucideIcon}> = {
  not_started: {label: 'Not started', tone: 'grey', icon: Circle},
  in_progress: {label: 'In progress', tone: 'amber', icon: Hourglass},
  done: {label: 'Done', tone: 'green', icon: Check},
};

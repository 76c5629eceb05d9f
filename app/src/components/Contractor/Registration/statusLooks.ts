import type {StepStatus} from '@bidfinder/core/profile/registration';
import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {Tone} from '../../../constants/theme';
import type {Step} from '../../../features/registration/registrationApi';

type Look = {label: string; tone: Tone; icon: LucideIcon};

const STATUS_LOOKS: Record<StepStatus, Look> = {
  not_started: {label: 'Not started', tone: 'grey', icon: Circle},
  in_progress: {label: 'In progress', tone: 'amber', icon: Hourglass},
  done: {label: 'Done', tone: 'green', icon: Check},
};

export const lookOf = ({status, known}: Step): Look =>
  known ? STATUS_LOOKS[status] : {label: 'Not loaded', tone: 'grey', icon: CloudOff};

import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactElement} from 'react';
import {openExternal} from '../../../utils/openExternal';
import {Button} from '../../ui/Button';

type Props = {url: string};

export function SolicitationButton({url}: Props): ReactElement {
  return (
    <Button label="Open solicitation" iconAfter={ExternalLink} onPress={() => openExternal(url)} />
  );
}

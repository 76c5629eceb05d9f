import {useState, type ReactElement} from 'react';
import {useContractor} from '../../../features/profile/contractor';
import {setPreference} from '../../../features/profile/profileApi';
import {Button} from '../../ui/Button';
import {LazySheet} from '../../ui/LazySheet';
import {CertificationPicker} from './CertificationPicker';

type Props = {onClose: () => void};

export function CertificationsSheet({onClose}: Props): ReactElement {
  const [held, setHeld] = useState(useContractor().certifications ?? null);
  function save(): void {
    void setPreference('certifications', held);
    onClose();
  }
  return (
    <LazySheet title="Your certifications" onClose={onClose}>
      <CertificationPicker value={held} onChange={setHeld} />
      <Button label="Save" onPress={save} />
    </LazySheet>
  );
}

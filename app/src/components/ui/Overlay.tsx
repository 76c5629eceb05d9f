import type {ReactElement, ReactNode} from 'react';
import {Modal} from 'react-native';
import {TapShield} from './TapShield';

type Props = {label: string; visible: boolean; onClose: () => void; children: ReactNode};

/** A layer over the whole screen, which Android's back button and Escape close. */
export function Overlay({label, visible, onClose, children}: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={label}
      visible={visible}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      {children}
      <TapShield />
    </Modal>
  );
}

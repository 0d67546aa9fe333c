import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './types';

/** A clear layer over the whole app, under the system's bars too. */
export function Window({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
    >
      {children}
    </Modal>
  );
}

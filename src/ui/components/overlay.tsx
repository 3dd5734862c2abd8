import type { ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** A transparent modal that covers the whole window, the system bars included. */
export function Overlay(modalProps: ModalProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      {...modalProps}
    />
  );
}

import type { ModalProps } from 'react-native';

export interface DialogHostProps extends ModalProps {
  /** For a dialog that appears unprompted, possibly over a system sheet. */
  topmost?: boolean;
}

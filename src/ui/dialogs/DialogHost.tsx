import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { DialogHostProps } from './DialogHostProps';

/** On Android and in a browser, the latest modal is always on top. */
export function DialogHost({
  topmost,
  ...modal
}: DialogHostProps): ReactElement {
  return <Modal {...modal} />;
}

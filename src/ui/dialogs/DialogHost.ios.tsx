import { type ReactElement, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { DialogHostProps } from './DialogHostProps';

let openDialogCount = 0;

/**
 * iOS presents no modal beside an open one, and a modal that is removed together with one that it
 * has presented stays on the screen and blocks all touches. Only the first dialog is therefore a
 * modal. One over it is an overlay, which cannot hold a date field or open a system sheet.
 */
export function DialogHost({
  topmost,
  ...modal
}: DialogHostProps): ReactElement | null {
  const [host, setHost] = useState<'modal' | 'overlay' | null>(null);
  // In an effect, so that a dialog which closes in the same render is no longer counted.
  useLayoutEffect(() => {
    setHost(topmost || openDialogCount > 0 ? 'overlay' : 'modal');
    // KeyboardAvoidingView does not avoid a keyboard that was open before it mounted.
    Keyboard.dismiss();
    openDialogCount += 1;
    return () => {
      openDialogCount -= 1;
    };
  }, [topmost]);

  if (host === 'overlay') {
    return <FullWindowOverlay>{modal.children}</FullWindowOverlay>;
  }
  return host === 'modal' ? <Modal {...modal} /> : null;
}

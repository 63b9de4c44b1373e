import { glyphs, type IconName } from '@ui';
import type { AttachmentSource } from '@viewmodels/media/AttachmentPickerViewModel';

export const SOURCE_LOOKS: { value: AttachmentSource; icon: IconName }[] = [
  { value: 'photo', icon: glyphs.camera },
  { value: 'video', icon: 'video-outline' },
  { value: 'library', icon: 'image-multiple-outline' },
  { value: 'files', icon: 'folder-outline' },
];

import type { IconName } from '@ui';

export const REMOTE_ICONS = {
  call: 'video-outline',
  cameraOff: 'video-off-outline',
  chat: 'message-text-outline',
  hangUp: 'phone-hangup',
  microphoneOff: 'microphone-off',
  record: 'record-circle-outline',
  translate: 'translate',
} as const satisfies Record<string, IconName>;

export default {
  attach: 'Attach',
  source: {
    photo: 'Take a photo',
    video: 'Record a video',
    library: 'Choose from the gallery',
    files: 'Choose a file',
  },
  shortSource: {
    photo: 'Photo',
    video: 'Video',
    library: 'Gallery',
    files: 'File',
  },
  limits: 'Up to {{limit}} files of {{megabytes}} MB each.',
  tooMany: 'Only {{limit}} files fit, so the rest were not added.',
  notAdded:
    'The file could not be added. Check the free space on this device and try again.',
  camera: {
    denied:
      'Serialwright may not use the camera. Allow it in the settings, or choose from the gallery.',
    unavailable: 'No camera is available. Choose from the gallery instead.',
    openSettings: 'Open settings',
  },
  open: 'Open {{name}}',
  play: 'Play {{name}}',
  remove: 'Remove {{name}}',
  share: 'Save or share {{name}}',
  previous: 'Previous',
  next: 'Next',
  position: '{{index}} of {{total}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  loading: 'Loading the file',
  notShown: {
    ready: 'This kind of file has no preview. Save or share it to open it.',
    offline:
      'This file is not on your device. It will load when you are back online.',
    error: 'This file could not be loaded.',
  },
  refusals: {
    fileTooLarge: '{{name}} is larger than {{megabytes}} MB.',
    fileEmpty: '{{name}} is empty.',
    fileUnreadable:
      '{{name}} can no longer be read on this device. Add it again.',
    fileStoreUnavailable:
      'The file storage is not available right now. Try again in a few minutes.',
    fileStoreNotConfigured:
      'This file is in a file storage that is no longer connected. Ask whoever runs your Serialwright server to reconnect it.',
    uploadUnavailable: 'A file did not reach the server. Add it again.',
  },
  validation: {},
};

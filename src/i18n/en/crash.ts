export default {
  title: 'Something went wrong',
  message:
    'This screen could not be shown. What you saved or queued for sending is safe.',
  restart: 'Back to the start',
  clearCacheHint:
    'If it keeps happening, download your data again. This needs a connection, and replaces the offline copies on this device.',
  clearCache: 'Download data again',
};

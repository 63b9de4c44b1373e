export default {
  refusals: {
    fileTooLarge: '{{name}} is larger than {{megabytes}} MB.',
    fileEmpty: '{{name}} is empty.',
    fileUnreadable:
      '{{name}} can no longer be read on this device. Add it again.',
    uploadUnavailable: 'A file did not reach the server. Add it again.',
  },
  validation: {},
};

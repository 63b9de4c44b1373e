export default {
  refusals: {
    libraryFull:
      'There is no room for more documents or articles. Delete some that are no longer needed.',
    machineOfOtherModel:
      '{{serial}} is not one of the chosen models. Add its model or remove the machine.',
    tooManyReaders:
      'Too many machines are listed for so many models. Remove the models that none of them belongs to.',
    indexStateChanged:
      'This document has changed in the meantime. Check its state.',
  },
  validation: {},
};

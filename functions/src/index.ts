export { command, request, signIn } from './pipeline/callables';
export { api } from './api/apiFunctions';
export { runCadJob } from './catalogues/catalogueFunctions';
export { deliverNewEffect } from './effects/effectFunctions';
export { runImportJob } from './imports/importFunctions';
export { mailIntake } from './mail/mailFunctions';
export { media } from './media/mediaFunctions';
export { sweep } from './sweep/sweepFunctions';
export { runIndexJob } from './manuals/library/libraryFunctions';

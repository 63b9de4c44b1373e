import { testInterruptedUploads } from '../../support/interruptedUploads';

testInterruptedUploads('firestore');

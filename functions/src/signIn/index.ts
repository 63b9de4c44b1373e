import type { Subject } from '@server/pipeline/subject';
import { methodHandlers } from './methodHandlers';
import { recoveryHandlers } from './recovery';
import { signInHandlers } from './signInHandlers';

export const signIn: Subject = {
  handlers: [...signInHandlers, ...methodHandlers, ...recoveryHandlers],
};

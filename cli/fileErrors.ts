import { z } from 'zod';
import { Refusal } from '@models/common/Refusal';

async function describeError(error: unknown): Promise<string> {
  if (error instanceof Refusal) {
    const { refusalText } = await import('@i18n/messages');
    const { createTranslator } = await import('@i18n/translator');
    return refusalText(createTranslator('en'), error.reason);
  }
  return error instanceof z.ZodError
    ? z.prettifyError(error)
    : (error as Error).message;
}

/** Rethrows `cause` with a message for the user that names `file`. */
export async function throwFileError(
  file: string,
  cause: unknown,
): Promise<never> {
  throw new Error(`${file}: ${await describeError(cause)}`, { cause });
}

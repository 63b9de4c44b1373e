import { useEffect, useState } from 'react';
import { toNestErrors } from '@hookform/resolvers';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { validationText } from '@i18n/messages';

/** A form checked by the schema that the server uses, with its errors in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { i18n } = useTranslation();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver(values, _context, options) {
      const parsed = schema.safeParse(values, { reportInput: true });
      if (parsed.success) {
        return { values: parsed.data, errors: {} };
      }
      // Reversed, so that each field keeps its first issue.
      const errors = [...parsed.error.issues]
        .reverse()
        .map(issue => [
          issue.path.join('.'),
          { type: issue.code, message: validationText(i18n, issue) },
        ]);
      return {
        values: {},
        errors: toNestErrors(Object.fromEntries(errors), options),
      };
    },
  });
}

export interface LeaveGuard {
  isAsking: boolean;
  discard(): void;
  stay(): void;
  /** Leaves without asking, as after a save. */
  leave(navigate: () => void): void;
}

/** Asks before a screen with unsaved changes is left. Show it with LeaveDialog. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [exit, setExit] = useState<{
    navigate(): void;
    allowed: boolean;
  } | null>(null);

  usePreventRemove(hasChanges && !exit?.allowed, ({ data }) =>
    setExit({
      navigate: () => navigation.dispatch(data.action),
      allowed: false,
    }),
  );
  // In an effect, so that the guard is down before the screen is removed.
  useEffect(() => {
    if (exit?.allowed) {
      exit.navigate();
    }
  }, [exit]);

  return {
    isAsking: exit?.allowed === false,
    discard: () => setExit(exit && { ...exit, allowed: true }),
    stay: () => setExit(null),
    leave: navigate => setExit({ navigate, allowed: true }),
  };
}

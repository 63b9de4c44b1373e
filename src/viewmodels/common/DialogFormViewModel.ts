import { useState } from 'react';
import type { Control, DefaultValues, FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { nameSchema } from '@models/common/Fields';
import { useSchemaForm } from './FormViewModel';
import type { Task } from './OperationViewModel';

export interface DialogForm<Values extends FieldValues> {
  isOpen: boolean;
  control: Control<Values>;
  busy: boolean;
  error: string | undefined;
  open(): void;
  save(): void;
  close(): void;
}

/** Starts from `initialValues` each time it opens, and stays open with the error if `saving` fails. */
export function useDialogForm<Values extends FieldValues, Result>(
  schema: z.ZodType<Values, Values>,
  initialValues: DefaultValues<NoInfer<Values>>,
  saving: Task<[NoInfer<Values>], Result>,
  onSaved?: (result: Result) => void,
): DialogForm<Values> {
  const [isOpen, setIsOpen] = useState(false);
  const form = useSchemaForm(schema, initialValues);
  return {
    isOpen,
    control: form.control,
    busy: saving.busy,
    error: saving.error,
    open() {
      form.reset(initialValues);
      saving.clearError();
      setIsOpen(true);
    },
    save: form.handleSubmit(async values => {
      const outcome = await saving.run(values);
      if (outcome.ok) {
        setIsOpen(false);
        onSaved?.(outcome.result);
      }
    }),
    close: () => setIsOpen(false),
  };
}

const nameFormSchema = z.object({ name: nameSchema });
type NameForm = z.output<typeof nameFormSchema>;
export type NameEditor = DialogForm<NameForm>;

export const useNameEditor = <Result>(
  name: string,
  saving: Task<[NameForm], Result>,
  onSaved?: (result: Result) => void,
): NameEditor => useDialogForm(nameFormSchema, { name }, saving, onSaved);

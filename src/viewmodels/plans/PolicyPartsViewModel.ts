import { type Control, useFieldArray } from 'react-hook-form';
import type { z } from 'zod';
import { OFFICE_HOURS, withHours, WORKDAYS } from '@models/plans/PolicyDraft';
import {
  closureFormSchema,
  dayFormSchema,
  targetsFormSchema,
  typedDuration,
} from '@models/plans/PolicyForms';
import {
  CALENDAR_LIMITS,
  type Holiday,
  type Weekday,
} from '@models/sla/BusinessCalendar';
import type { Priority, SlaTargets } from '@models/sla/SlaPolicy';
import { useSchemaForm } from '@viewmodels/common/FormViewModel';
import type { PolicyEditor } from './PolicyViewModel';

/** A dialog that edits one part of the draft. */
export interface PolicyPart {
  editor: PolicyEditor;
  onClose(): void;
}

export interface TargetsForm {
  control: Control<z.input<typeof targetsFormSchema>, unknown, SlaTargets>;
  submit(): void;
}

export function useTargetsForm(
  { editor, onClose }: PolicyPart,
  priority: Priority,
): TargetsForm {
  const { targets } = editor.draft;
  const { control, handleSubmit } = useSchemaForm(targetsFormSchema, {
    responseMinutes: typedDuration(targets[priority].responseMinutes),
    nextReplyMinutes: typedDuration(targets[priority].nextReplyMinutes),
    resolveMinutes: typedDuration(targets[priority].resolveMinutes),
  });
  return {
    control,
    submit: handleSubmit(entered => {
      editor.change({ targets: { ...targets, [priority]: entered } });
      onClose();
    }),
  };
}

export interface DayForm {
  control: Control<z.infer<typeof dayFormSchema>, unknown>;
  spanIds: string[];
  /** Null when the day is full. */
  addSpan: (() => void) | null;
  removeSpan(index: number): void;
  submit(): void;
}

export function useDayForm(
  { editor, onClose }: PolicyPart,
  day: Weekday,
): DayForm {
  const { week } = editor.draft;
  const { control, handleSubmit } = useSchemaForm(dayFormSchema, {
    spans: week[day],
    toWorkdays: false,
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'spans' });
  const addSpan = (): void =>
    append(fields.length === 0 ? OFFICE_HOURS : { from: '', to: '' });
  return {
    control,
    spanIds: fields.map(({ id }) => id),
    addSpan: fields.length < CALENDAR_LIMITS.spansPerDay ? addSpan : null,
    removeSpan: remove,
    submit: handleSubmit(({ spans, toWorkdays }) => {
      editor.change({
        week: withHours(week, toWorkdays ? [day, ...WORKDAYS] : [day], spans),
      });
      onClose();
    }),
  };
}

interface ClosureForm {
  control: Control<z.input<typeof closureFormSchema>, unknown, Holiday[]>;
  submit(): void;
}

export function useClosureForm(onAdd: (days: Holiday[]) => void): ClosureForm {
  const { control, handleSubmit } = useSchemaForm(closureFormSchema, {
    name: '',
    first: '',
    last: null,
  });
  return { control, submit: handleSubmit(onAdd) };
}

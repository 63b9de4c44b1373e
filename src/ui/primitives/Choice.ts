import type { IconName, Tone } from '../tokens';

/** One option of a chip row, a choice field or a choice dialog. */
export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  icon?: IconName;
  disabled?: boolean;
  /** Shown on chips. */
  count?: number | string | null;
  /** Shown in dialogs, under the label. */
  detail?: string;
  /** Colours the icon in dialogs. */
  tone?: Tone;
}

export function toggled<Value>(
  values: readonly Value[],
  value: Value,
): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}

import type { FieldProps } from './Field';

export interface MomentProps extends FieldProps {
  disabled?: boolean;
  /** The earliest date offered, as YYYY-MM-DD. */
  min?: string;
  /** The latest date offered, as YYYY-MM-DD. */
  max?: string;
}

export interface MomentInputProps extends MomentProps {
  mode: 'date' | 'time';
  value: string | null;
  /** Gets null when the field is cleared. */
  onChange: (value: string | null) => void;
}

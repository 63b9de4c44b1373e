import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stored } from '@models/common/Collection';
import { Field, glyphs, type IconName, PickerButton } from '@ui';
import { useLabels } from '@viewmodels/machines/PickerViewModel';
import DirectoryDialog, { type DirectoryProps } from './DirectoryDialog';

export interface SelectFieldProps {
  /** "Machine", "Model" or "Customer" unless given. */
  label?: string;
  placeholder?: string;
  hint?: string;
  error?: string | null;
  required?: boolean;
  disabled?: boolean;
  /** Adds a first row, worded as the placeholder, that chooses nothing. */
  onClear?(): void;
}

export interface SelectOneProps extends SelectFieldProps {
  value: string | null | undefined;
  onChange(id: string): void;
}

export const DIRECTORY_ICONS = {
  machine: glyphs.serial,
  model: glyphs.machine,
  customer: glyphs.company,
} satisfies Record<string, IconName>;

export default function DirectorySelect<T extends Stored>(
  props: SelectFieldProps & DirectoryProps<T>,
): ReactElement {
  const { t } = useTranslation('machines');
  const { kind, directory, chosen, placeholder, onClear } = props;
  const [isOpen, setOpen] = useState(false);
  const label = props.label ?? t(`picker.${kind}.label`);
  return (
    <Field {...props} label={label}>
      <PickerButton
        {...props}
        label={label}
        icon={DIRECTORY_ICONS[kind]}
        text={useLabels(directory, chosen).join(', ')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <DirectoryDialog
          {...props}
          title={label}
          none={
            onClear && {
              label: placeholder ?? t('picker.none'),
              onPress: onClear,
            }
          }
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

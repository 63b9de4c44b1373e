import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SelectFieldProps } from '@components/machines/DirectorySelect';
import { dotted } from '@models/history/EventWording';
import { type Part, parts } from '@models/parts/Part';
import { Field, PickerButton } from '@ui';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import PartDialog from './PartDialog';
import { PART_ICON } from './partIcons';

interface Props extends Omit<SelectFieldProps, 'onClear'> {
  /** A part's id. */
  value: string | null | undefined;
  onChange(part: Part): void;
}

/** For staff. */
export default function PartSelect({
  value,
  onChange,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation('parts');
  const [isOpen, setIsOpen] = useState(false);
  const part = useRecord(parts, value).record;
  const label = field.label ?? t('part');
  return (
    <Field {...field} label={label}>
      <PickerButton
        {...field}
        label={label}
        icon={PART_ICON}
        text={dotted(part?.number, part?.name)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PartDialog onPick={onChange} onClose={() => setIsOpen(false)} />
      )}
    </Field>
  );
}

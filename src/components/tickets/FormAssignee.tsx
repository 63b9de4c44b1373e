import { type ReactElement, useState } from 'react';
import { bound, Field, PickerButton, type PickerProps } from '@ui';
import {
  NOBODY,
  personOrNull,
  useAssigneeLabel,
} from '@viewmodels/tickets/PeopleViewModel';
import AssigneeDialog from './AssigneeDialog';

interface Props extends PickerProps {
  /** A user's id, or NOBODY. */
  value: string;
  onChange(value: string): void;
}

/** The staff are read only once its dialog opens. */
function AssigneeField({ value, onChange, ...field }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const assigneeId = personOrNull(value);
  const text = useAssigneeLabel(assigneeId);
  return (
    <Field {...field}>
      <PickerButton {...field} text={text} onPress={() => setIsOpen(true)} />
      <AssigneeDialog
        visible={isOpen}
        title={field.label}
        required={field.required}
        value={assigneeId}
        onChange={chosenId => onChange(chosenId ?? NOBODY)}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}

export default bound<PickerProps, string>(AssigneeField, NOBODY);

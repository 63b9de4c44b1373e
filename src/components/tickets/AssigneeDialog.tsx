import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceDialog, glyphs } from '@ui';
import {
  NOBODY,
  personOrNull,
  useAssigneeChoices,
} from '@viewmodels/tickets/PeopleViewModel';

interface Props {
  visible: boolean;
  title?: string;
  /** Leaves out the choice of no one. */
  required?: boolean;
  /** The present assignee; leave it out where there are several. */
  value?: string | null;
  onChange(assigneeId: string | null): void;
  onClose(): void;
}

export default function AssigneeDialog({
  title,
  required,
  value,
  onChange,
  ...dialog
}: Props): ReactElement {
  const { t } = useTranslation('tickets');
  const choices = useAssigneeChoices(dialog.visible).filter(
    choice => !required || choice.value !== NOBODY,
  );
  return (
    <ChoiceDialog
      {...dialog}
      title={title ?? t('assign.title')}
      options={choices.map(choice => ({
        ...choice,
        icon: choice.value === NOBODY ? 'account-off-outline' : glyphs.person,
      }))}
      value={value === null ? NOBODY : value}
      onChange={chosen => onChange(personOrNull(chosen))}
    />
  );
}

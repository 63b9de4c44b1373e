import { useTranslation } from 'react-i18next';
import { getTimeZone } from '@models/accounts/Organization';
import { setTimeZone } from '@models/accounts/OrganizationOperations';
import { supportedLanguage } from '@models/common/Language';
import { mayRun } from '@models/common/Operation';
import {
  type Choices,
  listCalendarChoices,
} from '@models/plans/PlanOperations';
import {
  type DialogForm,
  useDialogForm,
} from '@viewmodels/common/DialogFormViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useRequest } from '@viewmodels/common/RequestViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import { including } from '@viewmodels/plans/CalendarListsViewModel';

export interface TimeZoneEditor extends DialogForm<{ timeZone: string }> {
  timeZone: string;
  choices: Choices;
}

/** Null for a member who may not change the organisation's time zone. */
export function useTimeZoneEditor(): TimeZoneEditor | null {
  const member = useMember();
  const organization = useOrganization();
  const language = supportedLanguage(useTranslation().i18n.language);
  const timeZone = organization ? getTimeZone(organization) : '';
  const form = useDialogForm(
    setTimeZone.payload,
    { timeZone },
    useOperation(setTimeZone),
  );
  const lists = useRequest(
    listCalendarChoices,
    form.isOpen ? { language } : null,
  );

  return mayRun(member, setTimeZone)
    ? {
        ...form,
        timeZone,
        choices: including(timeZone, lists.result?.zones),
        error: form.error ?? lists.error,
      }
    : null;
}

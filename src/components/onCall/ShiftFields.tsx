import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormPhone from '@components/calls/FormPhone';
import FormAssignee from '@components/tickets/FormAssignee';
import { useFormats } from '@i18n/formats';
import { RECURRENCES } from '@models/onCall/ShiftSchedule';
import {
  FieldRow,
  FormCard,
  FormChips,
  FormDate,
  FormSelect,
  FormTime,
  glyphs,
  Notice,
} from '@ui';
import type { ShiftForm } from '@viewmodels/onCall/ShiftFormViewModel';

interface Props {
  form: ShiftForm;
  /** Only a new shift can repeat. */
  isNew: boolean;
}

export default function ShiftFields({ form, isNew }: Props): ReactElement {
  const { t } = useTranslation(['onCall', 'common']);
  const { control, canChooseAgent, retryTimeZones } = form;
  return (
    <>
      <FormCard icon={glyphs.person} title={t('shift.who')}>
        {canChooseAgent && (
          <FormAssignee
            required
            control={control}
            name="agentId"
            label={t('shift.agent')}
          />
        )}
        <FormPhone control={control} name="phone" label={t('shift.phone')} />
      </FormCard>
      <FormCard icon={glyphs.time} title={t('shift.when')}>
        {(['start', 'end'] as const).map(bound => (
          <FieldRow key={bound}>
            <FormDate
              required
              control={control}
              name={`${bound}Date`}
              label={t(`shift.${bound}Date`)}
            />
            <FormTime
              required
              control={control}
              name={`${bound}Time`}
              label={t(`shift.${bound}Time`)}
            />
          </FieldRow>
        ))}
        <FormSelect
          required
          control={control}
          name="timeZone"
          label={t('shift.timeZone')}
          options={form.timeZoneChoices}
        />
        {retryTimeZones && (
          <Notice
            tone="warning"
            message={t('shift.timeZonesFailed')}
            action={{ label: t('common:retry'), onPress: retryTimeZones }}
          />
        )}
        {isNew && (
          <FormChips
            control={control}
            name="recurrence"
            label={t('shift.repeat')}
            options={RECURRENCES.map(value => ({
              value,
              label: t(`shift.recurrence.${value}`),
            }))}
          />
        )}
        {form.isRepeating && (
          <FormDate
            required
            control={control}
            name="repeatUntil"
            label={t('shift.repeatUntil')}
          />
        )}
        <PreviewNotice preview={form.preview} />
      </FormCard>
    </>
  );
}

function PreviewNotice({
  preview,
}: Pick<ShiftForm, 'preview'>): ReactElement | null {
  const { t } = useTranslation('onCall');
  const { dateTime, duration } = useFormats();
  const [first] = preview;
  return first ? (
    <Notice
      message={t('shift.preview', {
        count: preview.length,
        period: `${dateTime(first.start)} – ${dateTime(first.end)}`,
        duration: duration(first.end - first.start),
      })}
    />
  ) : null;
}

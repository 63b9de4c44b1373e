import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CALL_TYPES } from '@models/calls/CallOperations';
import {
  FormCard,
  FormCheckbox,
  FormChips,
  FormText,
  glyphs,
  Notice,
} from '@ui';
import type { LogCallForm } from '@viewmodels/calls/LogCallViewModel';
import { CALL_ICONS } from './callIcons';

export default function CallDetailFields({
  control,
  ticketId,
  isReply,
  summaryTarget,
}: LogCallForm): ReactElement {
  const { t } = useTranslation('calls');
  return (
    <FormCard icon={CALL_ICONS.dial} title={t('log.callHeading')}>
      <FormChips
        control={control}
        name="callType"
        label={t('log.callType')}
        options={CALL_TYPES.map(value => ({
          value,
          label: t(`log.type.${value}`),
        }))}
      />
      <FormText
        multiline
        minLines={3}
        control={control}
        name="summary"
        label={t('log.summary')}
        hint={t(`log.${summaryTarget}`)}
      />
      {!!ticketId && isReply && (
        <FormCheckbox
          control={control}
          name="shareSummary"
          label={t('log.shareSummary')}
        />
      )}
      <FormText
        control={control}
        name="durationMinutes"
        label={t('log.duration')}
        inputMode="numeric"
      />
      {!ticketId && (
        <FormCheckbox
          control={control}
          name="helpGiven"
          label={t('log.helpGiven')}
        />
      )}
      <Notice
        tone={isReply ? 'success' : 'neutral'}
        icon={glyphs.time}
        message={t(isReply ? 'log.countsAsReply' : 'log.clockContinues')}
      />
    </FormCard>
  );
}

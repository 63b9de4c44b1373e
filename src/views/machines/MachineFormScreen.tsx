import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import MachineFieldList from '@components/machines/MachineFieldList';
import {
  ConfirmDialog,
  DetailFrame,
  EmptyState,
  FormCard,
  FormFrame,
  glyphs,
  IconButton,
} from '@ui';
import { useMachineForm } from '@viewmodels/machines/MachineFormViewModel';
import { useMachineRemoval } from '@viewmodels/machines/MachineRemovalViewModel';

export default function MachineFormScreen(): ReactElement {
  const { t } = useTranslation(['machines', 'common']);
  const form = useMachineForm();
  const removal = useMachineRemoval(form.guard);
  const { mode, edited } = form;
  const serial = edited.record?.serial;
  const frame = {
    title: t(mode),
    subtitle: serial,
    onBack: form.goBack,
    banner: <ConnectionBanner />,
  };

  if (!form.isAllowed || (mode === 'edit' && !edited.record)) {
    return (
      <DetailFrame {...frame}>
        {form.isAllowed ? (
          <AbsentRecord
            phase={removal?.busy ? 'loading' : edited.phase}
            retry={edited.retry}
          />
        ) : (
          <EmptyState
            icon={glyphs.locked}
            title={t('common:refusals.forbidden')}
          />
        )}
        <LeaveDialog guard={form.guard} />
      </DetailFrame>
    );
  }

  return (
    <FormFrame
      {...frame}
      error={form.error}
      submit={{
        label: t(mode === 'register' ? 'register' : 'common:save'),
        onPress: form.save,
        busy: form.busy,
      }}
      actions={
        removal && (
          <IconButton
            variant="onHeader"
            icon={glyphs.remove}
            label={t('remove.action')}
            onPress={removal.ask}
          />
        )
      }
    >
      <FormCard
        icon={glyphs.machine}
        title={t('form.title')}
        hint={t(`form.hint.${mode}`)}
      >
        <MachineFieldList form={form} />
      </FormCard>
      <LeaveDialog guard={form.guard} />
      {removal && (
        <ConfirmDialog
          destructive
          visible={removal.isAsking}
          icon={glyphs.remove}
          title={t('remove.title', { serial })}
          message={t('remove.message')}
          confirmLabel={t('common:delete')}
          busy={removal.busy}
          error={removal.error}
          onConfirm={removal.confirm}
          onClose={removal.cancel}
        />
      )}
    </FormFrame>
  );
}

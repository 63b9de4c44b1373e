import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import ShiftFields from '@components/onCall/ShiftFields';
import { type OnCallShift, onCallShifts } from '@models/onCall/OnCallShift';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  Checkbox,
  ConfirmDialog,
  DetailFrame,
  FormFrame,
  type FrameProps,
  glyphs,
  IconButton,
} from '@ui';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { useShiftForm } from '@viewmodels/onCall/ShiftFormViewModel';

export default function ShiftFormScreen(): ReactElement {
  const { t } = useTranslation('onCall');
  const { shiftId } = useParams<'ShiftForm'>();
  const { record, phase, retry } = useRecord(onCallShifts, shiftId);
  // The first version is kept, so that deleting the shift does not unmount the form.
  const [shift, setShift] = useState(record);
  if (record && !shift) {
    setShift(record);
  }
  const frame = {
    title: t(shiftId ? 'shift.edit' : 'shift.add'),
    onBack: useNavigator().goBack,
    banner: <ConnectionBanner />,
  };
  return shiftId && !shift ? (
    <DetailFrame {...frame}>
      <AbsentRecord phase={phase} retry={retry} />
    </DetailFrame>
  ) : (
    <ShiftEditor frame={frame} shift={shift} />
  );
}

interface EditorProps {
  frame: FrameProps;
  shift: OnCallShift | null;
}

function ShiftEditor({ frame, shift }: EditorProps): ReactElement {
  const { t } = useTranslation(['onCall', 'common']);
  const form = useShiftForm(shift);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const [includeFollowing, setIncludeFollowing] = useState(false);
  return (
    <FormFrame
      {...frame}
      actions={
        shift && (
          <IconButton
            variant="onHeader"
            icon={glyphs.remove}
            label={t('common:delete')}
            onPress={() => setIsDeleteOpen(true)}
          />
        )
      }
      error={form.saveTask.error}
      submit={{
        label: t('common:save'),
        busy: form.saveTask.busy,
        onPress: form.submitForm,
      }}
    >
      <ShiftFields form={form} isNew={!shift} />
      <ConfirmDialog
        destructive
        visible={isDeleteOpen}
        title={t('shift.deleteTitle')}
        confirmLabel={t('common:delete')}
        busy={form.deleteTask.busy}
        error={form.deleteTask.error}
        onConfirm={() => form.confirmDelete(includeFollowing)}
        onClose={() => setIsDeleteOpen(false)}
      >
        {!!shift?.seriesId && (
          <Checkbox
            label={t('shift.deleteFollowing')}
            value={includeFollowing}
            onChange={setIncludeFollowing}
          />
        )}
      </ConfirmDialog>
      <LeaveDialog guard={form.guard} />
    </FormFrame>
  );
}

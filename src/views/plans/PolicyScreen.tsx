import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import HolidaysCard from '@components/plans/HolidaysCard';
import HoursCard from '@components/plans/HoursCard';
import PreviewCard from '@components/plans/PreviewCard';
import RivalNotice from '@components/plans/RivalNotice';
import TargetsCard from '@components/plans/TargetsCard';
import type { SlaPolicy } from '@models/plans/Subscription';
import {
  DetailFrame,
  FormFrame,
  type FrameProps,
  Notice,
  SuccessDialog,
} from '@ui';
import {
  usePolicyEditor,
  usePolicyPage,
} from '@viewmodels/plans/PolicyViewModel';

export default function PolicyScreen(): ReactElement {
  const { policy, heading } = usePolicyPage();
  const frame = { ...heading, banner: <ConnectionBanner /> };
  return policy.record ? (
    <Editor key={policy.record.id} {...frame} policy={policy.record} />
  ) : (
    <DetailFrame {...frame}>
      <AbsentRecord {...policy} />
    </DetailFrame>
  );
}

function Editor({
  policy,
  ...frame
}: FrameProps & { policy: SlaPolicy; onBack(): void }): ReactElement {
  const { t } = useTranslation('sla');
  const editor = usePolicyEditor(policy);
  return (
    <FormFrame
      {...frame}
      submit={{
        label: t('policy.save'),
        onPress: editor.save,
        busy: editor.busy,
      }}
      error={editor.error}
    >
      <Notice message={t('newTicketsOnly')} />
      <TargetsCard editor={editor} />
      <HoursCard editor={editor} />
      {!editor.draft.alwaysOpen && <HolidaysCard editor={editor} />}
      <PreviewCard editor={editor} />
      <RivalNotice rival={editor.rival} />
      <LeaveDialog guard={editor.guard} />
      <SuccessDialog
        visible={editor.isSaved}
        title={t('policy.saved')}
        message={t('newTicketsOnly')}
        onClose={frame.onBack}
      />
    </FormFrame>
  );
}

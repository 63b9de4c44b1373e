import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import ImportCountRows from '@components/imports/ImportCountRows';
import ImportStatePill from '@components/imports/ImportStatePill';
import ImportStatus from '@components/imports/ImportStatus';
import RejectionCard from '@components/imports/RejectionCard';
import { useFormats } from '@i18n/formats';
import {
  Button,
  DetailFrame,
  Notice,
  PagedList,
  RecordCard,
  SectionHeading,
} from '@ui';
import {
  type ImportPage,
  useImportPage,
} from '@viewmodels/imports/ImportViewModel';

export default function ImportScreen(): ReactElement {
  const { t } = useTranslation('imports');
  const { dateTime } = useFormats();
  const page = useImportPage();
  const run = page.run.record;
  const frame = {
    title: t('run.title'),
    onBack: page.goBack,
    banner: <ConnectionBanner />,
  };
  if (!run) {
    return (
      <DetailFrame {...frame}>
        <AbsentRecord {...page.run} />
      </DetailFrame>
    );
  }
  const hasRejections = run.counts.rejected > 0;
  return (
    <DetailFrame
      {...frame}
      body="list"
      subtitle={dateTime(run.createdAt)}
      summary={
        <RecordCard
          id={t(`kind.${run.kind}`)}
          status={<ImportStatePill state={run.state} />}
          title={run.file.name}
        >
          <ImportCountRows counts={run.counts} />
        </RecordCard>
      }
    >
      <PagedList
        list={hasRejections ? page.rejections : { items: [], phase: 'ready' }}
        keyOf={({ line }) => String(line)}
        renderItem={rejection => <RejectionCard rejection={rejection} />}
        empty={null}
        header={
          <>
            <ImportStatus run={run} page={page} />
            {hasRejections && (
              <SectionHeading
                title={t('rejected.title')}
                hint={t('rejected.hint')}
              />
            )}
            {hasRejections && run.state !== 'running' && (
              <ExportButton task={page.exporting} />
            )}
          </>
        }
      />
    </DetailFrame>
  );
}

function ExportButton({
  task,
}: {
  task: ImportPage['exporting'];
}): ReactElement {
  const { t } = useTranslation('imports');
  return (
    <>
      <Button
        variant="outline"
        icon="tray-arrow-down"
        label={t('rejected.export')}
        busy={task.busy}
        onPress={task.run}
      />
      {!!task.error && <Notice tone="danger" message={task.error} />}
    </>
  );
}

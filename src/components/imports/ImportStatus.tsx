import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { countProcessedLines, type ImportRun } from '@models/imports/ImportRun';
import { Button, Card, Notice, ProgressBar, Text } from '@ui';
import type { ImportPage } from '@viewmodels/imports/ImportViewModel';
import { IMPORT_KIND_ICONS, LABELS_ICON } from './importIcons';

interface Props {
  run: ImportRun;
  page: ImportPage;
}

/** The progress of an unfinished import, or the next steps after a finished one. */
export default function ImportStatus(props: Props): ReactElement {
  return props.run.state === 'done' ? (
    <NextSteps {...props} />
  ) : (
    <Progress {...props} />
  );
}

function NextSteps({ run: { kind, counts }, page }: Props): ReactElement {
  const { t } = useTranslation(['imports', 'labels']);
  return (
    <>
      {kind === 'machines' && counts.added > 0 && (
        <Button
          icon={LABELS_ICON}
          label={t('labels:title')}
          onPress={page.openLabels}
        />
      )}
      <Button
        variant="outline"
        icon={IMPORT_KIND_ICONS[kind]}
        label={t(`run.open.${kind}`)}
        onPress={page.openRecords}
      />
    </>
  );
}

function Progress({
  run: { state, counts, lineCount },
  page,
}: Props): ReactElement {
  const { t } = useTranslation('imports');
  const formats = useFormats();
  const isRunning = state === 'running';
  const task = isRunning ? page.stopping : page.resuming;
  const error = task.error ?? page.failure;
  const processedCount = countProcessedLines(counts);
  const label = lineCount
    ? t('run.progress', {
        processed: formats.number(processedCount),
        total: formats.number(lineCount),
      })
    : t('run.notStarted');
  return (
    <Card>
      <Text variant="label">{label}</Text>
      <ProgressBar
        label={label}
        value={lineCount ? processedCount / lineCount : 0}
      />
      <Text variant="caption">
        {t(isRunning ? 'run.runningHint' : 'run.stoppedHint')}
      </Text>
      {!!error && <Notice tone="danger" message={error} />}
      <Button
        variant={isRunning ? 'quiet' : 'primary'}
        label={t(isRunning ? 'run.stop' : 'run.resume')}
        busy={task.busy}
        onPress={task.run}
      />
    </Card>
  );
}

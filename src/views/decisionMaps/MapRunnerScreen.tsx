import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import FollowUpButtons from '@components/decisionMaps/FollowUpButtons';
import RunnerFrame from '@components/decisionMaps/RunnerFrame';
import { Button, DetailFrame, EmptyState, glyphs, Notice } from '@ui';
import { useMapRunner } from '@viewmodels/decisionMaps/MapRunnerViewModel';

export default function MapRunnerScreen(): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const runner = useMapRunner();
  const { trace, barrier, change, error } = runner;
  const header = { title: runner.title ?? t('title'), subtitle: runner.serial };
  if (!trace) {
    return (
      <DetailFrame
        {...header}
        onBack={runner.close}
        banner={<ConnectionBanner />}
      >
        {barrier ? (
          <EmptyState
            icon={glyphs.locked}
            title={t('unavailable')}
            message={barrier}
          />
        ) : (
          <AbsentRecord {...runner.absence} />
        )}
      </DetailFrame>
    );
  }
  const isFix = trace.current.outcome === 'fix';
  const finishButton = (
    <Button
      variant={isFix ? 'primary' : 'quiet'}
      icon={glyphs.check}
      label={t('runner.finish')}
      busy={runner.busy}
      onPress={runner.finishRun}
    />
  );
  return (
    <RunnerFrame
      {...header}
      trace={trace}
      choices={runner.choices}
      onChange={runner.setChoices}
      onClose={runner.close}
      notice={
        change && <Notice tone="warning" message={t(`runner.${change}`)} />
      }
    >
      {!!error && <Notice tone="danger" message={error} />}
      {isFix && finishButton}
      <FollowUpButtons
        {...runner}
        outcome={trace.current.outcome}
        disabled={runner.busy}
      />
      {!isFix && finishButton}
    </RunnerFrame>
  );
}

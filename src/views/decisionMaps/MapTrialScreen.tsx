import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import RecordGate from '@components/common/RecordGate';
import RunnerFrame from '@components/decisionMaps/RunnerFrame';
import type { MapDraft } from '@models/decisionMaps/DecisionMap';
import { traceChoices } from '@models/decisionMaps/MapRun';
import { Button, glyphs, Notice } from '@ui';
import { useRouteDraft } from '@viewmodels/decisionMaps/MapEditorViewModel';

export default function MapTrialScreen(): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const source = useRouteDraft();
  return (
    <RecordGate source={source} title={t('trial.title')}>
      {draft => <TrialPage initialDraft={draft} onClose={source.goBack} />}
    </RecordGate>
  );
}

function TrialPage({
  initialDraft,
  onClose,
}: {
  initialDraft: MapDraft;
  onClose(): void;
}): ReactElement | null {
  const { t } = useTranslation('decisionMaps');
  // A colleague's edit must not change the meaning of the choices made so far.
  const [draft] = useState(initialDraft);
  const [choices, setChoices] = useState<number[]>([]);
  const trace = traceChoices(draft, choices);
  return (
    trace && (
      <RunnerFrame
        title={t('trial.title')}
        subtitle={draft.title}
        trace={trace}
        choices={choices}
        onChange={setChoices}
        onClose={onClose}
        isDangling={({ nextId }) =>
          !draft.nodes.some(({ id }) => id === nextId)
        }
        notice={<Notice message={t('trial.hint')} />}
      >
        <Button icon={glyphs.check} label={t('trial.end')} onPress={onClose} />
      </RunnerFrame>
    )
  );
}

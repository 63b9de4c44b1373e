import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MachineState } from '@models/machines/Machine';
import { glyphs, type IconName, Pill, type Tone } from '@ui';

export const STATE_LOOKS: Record<MachineState, { tone: Tone; icon: IconName }> =
  {
    active: { tone: 'info', icon: glyphs.success },
    claimed: { tone: 'warning', icon: 'timer-sand' },
    archived: { tone: 'neutral', icon: 'archive-outline' },
    rejected: { tone: 'danger', icon: 'close-circle-outline' },
  };

/** A confirmed machine in service is the usual case, and gets no pill. */
export default function MachineStatePill({
  state,
}: {
  state: MachineState;
}): ReactElement | null {
  const { t } = useTranslation('machines');
  return state === 'active' ? null : (
    <Pill {...STATE_LOOKS[state]} label={t(`state.${state}`)} />
  );
}

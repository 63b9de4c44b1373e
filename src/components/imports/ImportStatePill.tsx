import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportState } from '@models/imports/ImportRun';
import { glyphs, Pill, type PillProps } from '@ui';

const STATE_STYLES: Record<ImportState, Pick<PillProps, 'tone' | 'icon'>> = {
  running: { tone: 'info', icon: 'progress-clock' },
  stopped: { tone: 'warning', icon: 'pause-circle-outline' },
  failed: { tone: 'danger', icon: glyphs.error },
  done: { tone: 'success', icon: glyphs.success },
};

export default function ImportStatePill({
  state,
}: {
  state: ImportState;
}): ReactElement {
  const { t } = useTranslation('imports');
  return <Pill {...STATE_STYLES[state]} label={t(`state.${state}`)} />;
}

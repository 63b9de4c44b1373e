import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Enrolment } from '@models/academy/Enrolment';
import { glyphs, type IconName, Pill, type Tone } from '@ui';

type EnrolmentState = 'notStarted' | 'inProgress' | 'completed';

const STATE_STYLES: Record<EnrolmentState, { icon: IconName; tone: Tone }> = {
  notStarted: { icon: 'circle-outline', tone: 'neutral' },
  inProgress: { icon: glyphs.time, tone: 'info' },
  completed: { icon: glyphs.success, tone: 'success' },
};

function getState(enrolment: Enrolment | null): EnrolmentState {
  if (!enrolment) {
    return 'notStarted';
  }
  return enrolment.completed ? 'completed' : 'inProgress';
}

export const getEnrolmentTone = (enrolment: Enrolment | null): Tone =>
  STATE_STYLES[getState(enrolment)].tone;

export default function EnrolmentPill({
  enrolment,
}: {
  enrolment: Enrolment | null;
}): ReactElement {
  const { t } = useTranslation('academy');
  const state = getState(enrolment);
  return <Pill {...STATE_STYLES[state]} label={t(`state.${state}`)} />;
}

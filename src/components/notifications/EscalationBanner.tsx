import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import HeaderBanner from '@components/common/HeaderBanner';
import type { Escalation } from '@models/alerts/Escalation';
import { dotted } from '@models/history/EventWording';
import { Button } from '@ui';

interface Props {
  escalation: Escalation;
  busy: boolean;
  error: string | undefined;
  onAcknowledge(): void;
}

export default function EscalationBanner({
  escalation: { reasons, level },
  busy,
  error,
  onAcknowledge,
}: Props): ReactElement {
  const { t } = useTranslation('notifications');
  return (
    <HeaderBanner
      testID="escalation-banner"
      tone="danger"
      title={dotted(...reasons.map(reason => t(`escalation.${reason}`)))}
      detail={error ?? t(`escalation.level.${level}`)}
    >
      <Button
        compact
        variant="danger"
        label={t('escalation.acknowledge')}
        busy={busy}
        onPress={onAcknowledge}
      />
    </HeaderBanner>
  );
}

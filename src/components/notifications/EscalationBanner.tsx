import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import HeaderBanner from '@components/common/HeaderBanner';
import type { Escalation } from '@models/alerts/Escalation';
import type { InputOf, Operation } from '@models/common/Operation';
import { dotted } from '@models/history/EventWording';
import { Button } from '@ui';
import { useOperation } from '@viewmodels/common/OperationViewModel';

interface Props<O extends Operation> {
  escalation: Escalation;
  /** The command that acknowledges the escalation, and its payload. */
  operation: O;
  payload: InputOf<O>;
}

export default function EscalationBanner<O extends Operation>({
  escalation: { reasons, level },
  operation,
  payload,
}: Props<O>): ReactElement {
  const { t } = useTranslation('notifications');
  const { run, busy, error } = useOperation(operation);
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
        onPress={() => run(payload)}
      />
    </HeaderBanner>
  );
}

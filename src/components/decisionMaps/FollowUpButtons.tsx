import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapOutcome } from '@models/decisionMaps/DecisionMap';
import { Button, Notice } from '@ui';
import type { FollowUps } from '@viewmodels/decisionMaps/MapRunViewModel';
import { NODE_STYLES } from './mapStyles';

interface Props extends FollowUps {
  outcome: MapOutcome | null;
  disabled?: boolean;
}

/** A ticket is offered at every outcome, because a fix or a part may not solve the fault. */
export default function FollowUpButtons({
  outcome,
  openTicket,
  orderPart,
  disabled,
}: Props): ReactElement {
  const { t } = useTranslation('decisionMaps');
  return (
    <>
      {outcome === 'orderPart' && !orderPart && openTicket && (
        <Notice message={t('runner.cannotOrder')} />
      )}
      {orderPart && (
        <Button
          icon={NODE_STYLES.orderPart.icon}
          label={t('kind.orderPart')}
          disabled={disabled}
          onPress={orderPart}
        />
      )}
      {openTicket && (
        <Button
          variant={outcome === 'fix' || orderPart ? 'outline' : 'primary'}
          icon={NODE_STYLES.openTicket.icon}
          label={t('kind.openTicket')}
          disabled={disabled}
          onPress={openTicket}
        />
      )}
    </>
  );
}

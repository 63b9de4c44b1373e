import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { isStaff } from '@models/accounts/Access';
import { Button, glyphs, layout, SectionHeading } from '@ui';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import { useOnCallStatus } from '@viewmodels/onCall/OnCallStatusViewModel';
import OnCallStatusCards from './OnCallStatusCards';

interface Props {
  onOpenRota(): void;
  onOpenNotifications(): void;
}

export default function OnCallHomeSection(props: Props): ReactElement | null {
  const isEnabled = useOrganization()?.enabledModules.includes('onCall');
  return isEnabled ? <StatusSection {...props} /> : null;
}

/** Customers see the section only when a shift is active or upcoming. */
function StatusSection({
  onOpenRota,
  onOpenNotifications,
}: Props): ReactElement | null {
  const { t } = useTranslation('onCall');
  const member = useMember();
  const isStaffMember = isStaff(member);
  const status = useOnCallStatus();
  const primaryShifts = status.activeShifts.slice(0, 1);
  if (!isStaffMember && primaryShifts.length === 0 && !status.nextShift) {
    return null;
  }
  const rotaAction = { label: t('rota.title'), onPress: onOpenRota };
  return (
    <View role="region" aria-label={t('title')} style={layout.stack}>
      <SectionHeading
        title={t('title')}
        action={isStaffMember ? rotaAction : undefined}
      />
      <OnCallStatusCards {...status} activeShifts={primaryShifts} />
      {status.activeShifts.some(({ agentId }) => agentId === member.id) && (
        <Button
          compact
          variant="outline"
          icon={glyphs.alerts}
          label={t('status.checkAlerts')}
          onPress={onOpenNotifications}
        />
      )}
    </View>
  );
}

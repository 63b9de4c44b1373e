import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CALL_ICONS } from '@components/calls/callIcons';
import ConnectionBanner from '@components/common/ConnectionBanner';
import OnCallStatusCards from '@components/onCall/OnCallStatusCards';
import RotaSection from '@components/onCall/RotaSection';
import { isStaff } from '@models/accounts/Access';
import { useNavigator } from '@navigation/hooks';
import { Button, DetailFrame, glyphs, IconButton } from '@ui';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { useOnCallStatus } from '@viewmodels/onCall/OnCallStatusViewModel';

export default function OnCallScreen(): ReactElement {
  const { t } = useTranslation(['onCall', 'calls', 'tickets']);
  const navigator = useNavigator();
  const isStaffMember = isStaff(useMember());
  const status = useOnCallStatus();
  return (
    <DetailFrame
      title={t('title')}
      onBack={navigator.goBack}
      banner={<ConnectionBanner />}
      actions={
        isStaffMember && (
          <IconButton
            variant="onHeader"
            icon={CALL_ICONS.log}
            label={t('calls:log.title')}
            onPress={() => navigator.navigate('LogCall')}
          />
        )
      }
      footer={
        <Button
          icon={glyphs.add}
          variant={isStaffMember ? 'primary' : 'outline'}
          label={t(isStaffMember ? 'shift.add' : 'tickets:form.new')}
          onPress={() =>
            navigator.navigate(isStaffMember ? 'ShiftForm' : 'NewTicket')
          }
        />
      }
    >
      <OnCallStatusCards {...status} />
      {isStaffMember && <RotaSection />}
    </DetailFrame>
  );
}

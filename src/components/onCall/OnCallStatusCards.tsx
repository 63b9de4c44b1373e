import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';
import { CALL_ICONS } from '@components/calls/callIcons';
import { useFormats } from '@i18n/formats';
import { refusalText } from '@i18n/messages';
import { isStaff } from '@models/accounts/Access';
import { formatPhoneNumber } from '@models/common/PhoneNumber';
import type { PublishedShift } from '@models/onCall/OnCallOperations';
import { Avatar, Button, glyphs, Notice, palette, Pill, RowCard } from '@ui';
import { useDialer } from '@viewmodels/calls/DialerViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import type { OnCallStatus } from '@viewmodels/onCall/OnCallStatusViewModel';

/** Who is on call now, or why nobody can be shown. */
export default function OnCallStatusCards({
  phase,
  refusal,
  activeShifts,
  nextShift,
  refresh,
}: OnCallStatus): ReactElement {
  const { t, i18n } = useTranslation(['onCall', 'ui', 'common']);
  if (phase === 'loading') {
    const spinner = <ActivityIndicator aria-hidden color={palette.action} />;
    return <RowCard title={t('ui:loading')} leading={spinner} />;
  }
  if (phase !== 'ready') {
    return (
      <Notice
        tone="warning"
        message={t('status.unknown')}
        action={{ label: t('common:retry'), onPress: refresh }}
      />
    );
  }
  if (refusal) {
    return (
      <RowCard
        icon={glyphs.locked}
        title={t('status.notInPlan')}
        body={
          refusal.code === 'notInPlan'
            ? t('status.notInPlanHint')
            : refusalText(i18n, refusal)
        }
      />
    );
  }
  return activeShifts.length > 0 ? (
    <>
      {activeShifts.map(shift => (
        <ActiveShiftCard key={shift.agentId} shift={shift} />
      ))}
    </>
  ) : (
    <GapCard nextShift={nextShift} />
  );
}

function ActiveShiftCard({ shift }: { shift: PublishedShift }): ReactElement {
  const { t } = useTranslation(['onCall', 'common']);
  const { dateTime } = useFormats();
  const { dialNumber, error } = useDialer();
  const { agentId, agentName: name, phone, end } = shift;
  const isOwnShift = useMember().id === agentId;
  return (
    <RowCard
      testID="on-call-agent"
      leading={<Avatar name={name} size={44} tone="success" />}
      title={name}
      subtitle={t('status.current', { end: dateTime(end) })}
      body={formatPhoneNumber(phone)}
      trailing={isOwnShift && <Pill tone="success" label={t('common:you')} />}
    >
      {!isOwnShift && (
        <>
          <Button
            compact
            icon={CALL_ICONS.dial}
            label={t('status.callNow')}
            aria-label={t('status.callAgent', { name })}
            onPress={() => dialNumber(phone)}
          />
          {!!error && <Notice tone="warning" message={error} />}
        </>
      )}
    </RowCard>
  );
}

function GapCard({ nextShift }: Pick<OnCallStatus, 'nextShift'>): ReactElement {
  const { t } = useTranslation('onCall');
  const { dateTime } = useFormats();
  return (
    <RowCard
      icon={CALL_ICONS.nobody}
      tone="warning"
      title={t('status.nobody')}
      subtitle={
        nextShift &&
        t('status.next', {
          name: nextShift.agentName,
          start: dateTime(nextShift.start),
        })
      }
      body={t(
        isStaff(useMember()) ? 'status.staffHint' : 'status.customerHint',
      )}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import AlarmCard from '@components/telemetry/AlarmCard';
import AlarmTicketDialog from '@components/telemetry/AlarmTicketDialog';
import { ALARM_ICON, LIMIT_ICON } from '@components/telemetry/telemetryIcons';
import { BarFrame, ChipRow, IconButton, PagedList } from '@ui';
import {
  type AlarmFilter,
  useAlarmActions,
  useAlarmsPage,
} from '@viewmodels/telemetry/AlarmsViewModel';

const FILTERS: AlarmFilter[] = ['active', 'all'];

export default function AlarmsScreen(): ReactElement {
  const { t } = useTranslation('telemetry');
  const { list, filter, setFilter, openLimits, goBack } = useAlarmsPage();
  const actions = useAlarmActions();
  const limitsAction = {
    icon: LIMIT_ICON,
    label: t('limits.title'),
    onPress: openLimits,
  };
  return (
    <BarFrame
      body="list"
      title={t('alarms.title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      actions={<IconButton variant="onHeader" {...limitsAction} />}
    >
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        header={
          <ChipRow
            label={t('alarms.title')}
            options={FILTERS.map(value => ({
              value,
              label: t(`alarms.filter.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        }
        renderItem={alarm => (
          <AlarmCard showsMachine alarm={alarm} actions={actions} />
        )}
        empty={{
          icon: ALARM_ICON,
          title: t(`alarms.empty.${filter}`),
          message: t('alarms.emptyHint'),
          secondaryAction: limitsAction,
        }}
      />
      <AlarmTicketDialog actions={actions} />
    </BarFrame>
  );
}

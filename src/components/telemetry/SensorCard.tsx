import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { isStaff } from '@models/accounts/Access';
import type { Machine } from '@models/machines/Machine';
import {
  Button,
  Card,
  ConfirmDialog,
  glyphs,
  Icon,
  IconButton,
  layout,
  Pill,
  space,
  Text,
  Touchable,
} from '@ui';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { useSensorActions } from '@viewmodels/telemetry/SensorActionsViewModel';
import { useTelemetryFormats } from '@viewmodels/telemetry/TelemetryFormatsViewModel';
import type { SensorStatus } from '@viewmodels/telemetry/TelemetryStatusViewModel';
import SensorChart from './SensorChart';
import { ALARM_ICON, LIMIT_ICON, STALE_ICON } from './telemetryIcons';

interface Props {
  machine: Machine;
  sensor: SensorStatus;
  isExpanded: boolean;
  onToggle(): void;
  onOpenAlarm(alarmId: string): void;
}

export default function SensorCard({
  machine,
  sensor,
  isExpanded,
  onToggle,
  onOpenAlarm,
}: Props): ReactElement {
  const { t } = useTranslation('telemetry');
  const { dateTime } = useFormats();
  const { formatValue } = useTelemetryFormats();
  const member = useMember();
  const { name, unit, latest, isStale, alarmIds } = sensor;
  return (
    <Card testID="sensor" style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={[layout.row, styles.header]}
      >
        <View style={[layout.fill, styles.summary]}>
          <View style={[layout.wrap, layout.apart]}>
            <Text variant="cardTitle" style={layout.shrink}>
              {name}
            </Text>
            <Text variant="section">{formatValue(latest.value, unit)}</Text>
          </View>
          <View style={layout.wrap}>
            <Text variant="caption">{dateTime(latest.at)}</Text>
            {alarmIds.length > 0 && (
              <Pill tone="danger" icon={ALARM_ICON} label={t('alarm.title')} />
            )}
            {isStale && (
              <Pill
                tone="warning"
                icon={STALE_ICON}
                label={t('sensors.stale')}
              />
            )}
          </View>
        </View>
        <Icon name={isExpanded ? glyphs.collapse : glyphs.expand} size={22} />
      </Touchable>
      {isExpanded && (
        <View key={name} style={[layout.stack, styles.details]}>
          <SensorChart machineId={machine.id} sensor={sensor} />
          {alarmIds.map(alarmId => (
            <Button
              compact
              key={alarmId}
              icon={ALARM_ICON}
              label={t('alarm.open')}
              onPress={() => onOpenAlarm(alarmId)}
            />
          ))}
          {isStaff(member) && <StaffActions machine={machine} sensor={name} />}
        </View>
      )}
    </Card>
  );
}

function StaffActions({
  machine,
  sensor,
}: {
  machine: Machine;
  sensor: string;
}): ReactElement {
  const { t } = useTranslation('telemetry');
  const { hasLimit, openLimitForm, removal } = useSensorActions(
    machine,
    sensor,
  );
  return (
    <View style={layout.row}>
      <Button
        compact
        variant="outline"
        icon={LIMIT_ICON}
        label={t(hasLimit ? 'limit.edit' : 'limit.add')}
        onPress={openLimitForm}
        style={layout.fill}
      />
      <IconButton
        variant="quiet"
        icon={glyphs.remove}
        label={t('sensors.remove')}
        onPress={() => removal.request({ machineId: machine.id, sensor })}
      />
      <ConfirmDialog
        {...removal.dialog}
        destructive
        title={t('sensors.removeTitle', { sensor })}
        message={t('sensors.removeMessage')}
        confirmLabel={t('sensors.confirmRemove')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  header: { padding: space.lg },
  summary: { gap: space.xxs },
  details: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import { LIMIT_ICON } from '@components/telemetry/telemetryIcons';
import { useFormats } from '@i18n/formats';
import { MINUTE } from '@models/common/Time';
import { dotted } from '@models/history/EventWording';
import type { LimitSet, SensorLimit } from '@models/telemetry/SensorLimit';
import {
  BarFrame,
  glyphs,
  IconButton,
  layout,
  PagedList,
  Pill,
  RowCard,
  SectionHeading,
} from '@ui';
import {
  useLimitsPage,
  useTargetName,
} from '@viewmodels/telemetry/LimitsViewModel';
import { useTelemetryFormats } from '@viewmodels/telemetry/TelemetryFormatsViewModel';

export default function LimitsScreen(): ReactElement {
  const { t } = useTranslation('telemetry');
  const { sets, addLimit, editLimit, goBack } = useLimitsPage();
  const addAction = {
    icon: glyphs.add,
    label: t('limit.add'),
    onPress: addLimit,
  };
  return (
    <BarFrame
      body="list"
      title={t('limits.title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      actions={<IconButton variant="onHeader" {...addAction} />}
    >
      <PagedList
        list={sets}
        keyOf={({ id }) => id}
        renderItem={set => (
          <LimitGroup set={set} onEdit={sensor => editLimit(set.id, sensor)} />
        )}
        empty={{
          icon: LIMIT_ICON,
          title: t('limits.empty'),
          message: t('limits.emptyHint'),
          action: addAction,
        }}
      />
    </BarFrame>
  );
}

function LimitGroup({
  set,
  onEdit,
}: {
  set: LimitSet;
  onEdit(sensor: string): void;
}): ReactElement {
  const { t } = useTranslation('telemetry');
  const targetName = useTargetName(set);
  return (
    <View style={layout.stack}>
      <SectionHeading
        title={targetName || t(`limit.target.${set.targetType}`)}
        hint={t(`limit.targetHint.${set.targetType}`)}
      />
      {set.limits.map(limit => (
        <LimitRow
          key={limit.sensor}
          limit={limit}
          onPress={() => onEdit(limit.sensor)}
        />
      ))}
    </View>
  );
}

function LimitRow({
  limit,
  onPress,
}: {
  limit: SensorLimit;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation(['telemetry', 'common']);
  const { duration } = useFormats();
  const { formatValue } = useTelemetryFormats();
  const { sensor, recoveryMinutes, ticketPriority } = limit;
  const bounds = (['lower', 'upper'] as const).map(bound => {
    const value = limit[bound];
    return value === null
      ? null
      : `${t(`limit.${bound}`)} ${formatValue(value, null)}`;
  });
  return (
    <RowCard
      testID="limit"
      icon={LIMIT_ICON}
      title={sensor}
      subtitle={dotted(...bounds)}
      body={`${t('limit.recovery')} ${duration(recoveryMinutes * MINUTE)}`}
      badges={
        ticketPriority && (
          <Pill
            icon={glyphs.ticket}
            label={t('limits.ticket', {
              priority: t(`common:priority.${ticketPriority}`),
            })}
          />
        )
      }
      onPress={onPress}
    />
  );
}

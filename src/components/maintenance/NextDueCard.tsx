import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { MaintenancePlan } from '@models/maintenance/MaintenancePlan';
import {
  Card,
  Divider,
  glyphs,
  IconWell,
  layout,
  palette,
  Pill,
  space,
  Text,
} from '@ui';
import { useScheduleText } from '@viewmodels/maintenance/ScheduleTextViewModel';
import { MAINTENANCE_ICONS } from '@components/workOrders/workOrderStyles';

const LIMIT_ICONS = { days: glyphs.date, hours: MAINTENANCE_ICONS.hours };

/** The date that each interval gives and why, and which one comes first. */
export default function NextDueCard({
  plan,
}: {
  plan: MaintenancePlan;
}): ReactElement {
  const { t } = useTranslation('maintenance');
  const explanations = useScheduleText().explainLimits(plan);
  return (
    <Card>
      {explanations.map(({ limit, interval, date, reason }, index) => {
        const isFirst = limit === plan.nextDue.limit;
        return (
          <Fragment key={limit}>
            {index > 0 && <Divider />}
            <View testID={`limit-${limit}`} style={styles.row}>
              <IconWell
                size={40}
                icon={LIMIT_ICONS[limit]}
                tone={isFirst ? 'info' : 'neutral'}
              />
              <View style={styles.text}>
                <Text variant="caption" color={palette.action}>
                  {interval}
                </Text>
                <View style={layout.wrap}>
                  <Text variant="cardTitle">{date}</Text>
                  {isFirst && explanations.length > 1 && (
                    <Pill
                      tone="info"
                      icon={glyphs.check}
                      label={t('due.first')}
                    />
                  )}
                </View>
                <Text variant="caption">{reason}</Text>
              </View>
            </View>
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  text: { flex: 1, gap: 2 },
});

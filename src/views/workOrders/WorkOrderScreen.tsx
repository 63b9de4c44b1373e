import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import { ALARM_ICON } from '@components/telemetry/telemetryIcons';
import { useFormats } from '@i18n/formats';
import {
  formatWorkOrderNumber,
  type WorkOrder,
  type WorkOrderStatus,
} from '@models/workOrders/WorkOrder';
import {
  Card,
  DetailFrame,
  glyphs,
  layout,
  Pill,
  type PillProps,
  RecordCard,
  RowCard,
  SectionHeading,
  Text,
} from '@ui';
import { useWorkOrderPage } from '@viewmodels/workOrders/WorkOrderViewModel';

const STATUS_STYLES: Record<WorkOrderStatus, Omit<PillProps, 'label'>> = {
  planned: { icon: glyphs.date, tone: 'neutral' },
  in_progress: { icon: 'progress-wrench', tone: 'info' },
  done: { icon: glyphs.success, tone: 'success' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
};

const LINKS = [
  { name: 'alarm', icon: ALARM_ICON },
  { name: 'ticket', icon: glyphs.ticket },
  { name: 'machine', icon: glyphs.machine },
] as const;

export default function WorkOrderScreen(): ReactElement {
  const { t } = useTranslation('workOrders');
  const { workOrder, machine, links, goBack } = useWorkOrderPage();
  const { record } = workOrder;
  return (
    <DetailFrame
      title={t('title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      summary={
        record && <Summary workOrder={record} serial={machine?.serial ?? ''} />
      }
    >
      {record ? (
        <>
          <SectionHeading title={t('checklist')} />
          <Checklist items={record.checklist} />
          <SectionHeading title={t('related')} />
          {LINKS.map(({ name, icon }) => {
            const openLink = links[name];
            return (
              openLink && (
                <RowCard
                  key={name}
                  icon={icon}
                  title={t(`link.${name}`)}
                  onPress={openLink}
                />
              )
            );
          })}
        </>
      ) : (
        <AbsentRecord {...workOrder} />
      )}
    </DetailFrame>
  );
}

function Summary({
  workOrder: { number, status, title, type, dueAt, createdAt },
  serial,
}: {
  workOrder: WorkOrder;
  serial: string;
}): ReactElement {
  const { t } = useTranslation('workOrders');
  const { date } = useFormats();
  return (
    <RecordCard
      id={formatWorkOrderNumber(number)}
      status={<Pill {...STATUS_STYLES[status]} label={t(`status.${status}`)} />}
      title={title}
      facts={[
        { icon: glyphs.serial, label: t('link.machine'), value: serial },
        { icon: 'wrench-outline', label: t('kind'), value: t(`type.${type}`) },
        { icon: glyphs.date, label: t('dueAt'), value: date(dueAt) },
        { icon: glyphs.time, label: t('createdAt'), value: date(createdAt) },
      ]}
    />
  );
}

function Checklist({ items }: { items: string[] }): ReactElement {
  const { t } = useTranslation('workOrders');
  return (
    <Card>
      {items.length === 0 && <Text>{t('noChecklist')}</Text>}
      {items.map((item, index) => (
        <View key={index} style={[layout.row, styles.checklistItem]}>
          <Text variant="label">{index + 1}.</Text>
          <Text selectable style={layout.shrink}>
            {item}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  checklistItem: { alignItems: 'baseline' },
});

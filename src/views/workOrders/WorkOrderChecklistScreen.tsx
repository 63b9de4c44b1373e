import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import WorkOrderSectionFrame, {
  type SectionProps,
} from '@components/workOrders/WorkOrderSectionFrame';
import { MAINTENANCE_ICONS } from '@components/workOrders/workOrderStyles';
import {
  Card,
  Checkbox,
  EmptyState,
  glyphs,
  ProgressBar,
  RowCard,
  space,
  Text,
} from '@ui';

export default function WorkOrderChecklistScreen(): ReactElement {
  const { t } = useTranslation('workOrders');
  return <WorkOrderSectionFrame title={t('checklist')} Content={Checklist} />;
}

function Checklist({
  workOrder: { checklist, checklistDone },
  fieldWork,
}: SectionProps): ReactElement {
  const { t } = useTranslation('workOrders');
  if (checklist.length === 0) {
    return (
      <EmptyState icon={MAINTENANCE_ICONS.checklist} title={t('noChecklist')} />
    );
  }
  const checkedCount = checklistDone.filter(Boolean).length;
  const progress = t('items.progress', {
    checked: checkedCount,
    total: checklist.length,
  });
  return (
    <>
      <Text variant="caption">{progress}</Text>
      <ProgressBar
        tone="success"
        value={checkedCount / checklist.length}
        label={progress}
      />
      {checklist.map((item, index) => {
        const isChecked = Boolean(checklistDone[index]);
        return fieldWork.canEdit ? (
          <Card
            key={index}
            tone={isChecked ? 'success' : undefined}
            style={styles.item}
          >
            <Checkbox
              label={item}
              value={isChecked}
              onChange={checked =>
                fieldWork.run({ kind: 'setChecked', index, checked })
              }
            />
          </Card>
        ) : (
          <RowCard
            key={index}
            icon={isChecked ? glyphs.check : 'minus'}
            tone={isChecked ? 'success' : 'neutral'}
            title={item}
            body={t(isChecked ? 'items.checked' : 'items.unchecked')}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: space.xs } });

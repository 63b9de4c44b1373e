import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PRIORITIES } from '@models/sla/SlaPolicy';
import { ChipsField, FormCard, Text, ValueRows } from '@ui';
import type { PolicyEditor } from '@viewmodels/plans/PolicyViewModel';
import { usePreview } from '@viewmodels/plans/PreviewViewModel';

export default function PreviewCard({
  editor,
}: {
  editor: PolicyEditor;
}): ReactElement {
  const { t } = useTranslation(['sla', 'common']);
  const { priority, setPriority, opened, dueTimes, obstacle } =
    usePreview(editor);
  return (
    <FormCard icon="eye-outline" title={t('preview.title')} hint={opened}>
      <ChipsField
        label={t('why.priority')}
        options={PRIORITIES.map(value => ({
          value,
          label: t(`common:priority.${value}`),
        }))}
        value={priority}
        onChange={setPriority}
      />
      {obstacle ? <Text>{obstacle}</Text> : <ValueRows rows={dueTimes} />}
    </FormCard>
  );
}

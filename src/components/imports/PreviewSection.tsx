import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { dotted } from '@models/history/EventWording';
import type { ImportPreview, ImportRow } from '@models/imports/ImportPreview';
import { Button, Divider, FormCard, SectionHeading, Text } from '@ui';
import ImportCountRows from './ImportCountRows';
import RejectionCard from './RejectionCard';

const COLLAPSED_REJECTION_COUNT = 5;

export default function PreviewSection({
  preview,
}: {
  preview: ImportPreview;
}): ReactElement {
  const { t } = useTranslation(['imports', 'ui']);
  const formats = useFormats();
  const [isExpanded, setExpanded] = useState(false);
  const { counts, uncomparedCount, sampleRows, sampleRejections } = preview;
  const rejections = isExpanded
    ? sampleRejections
    : sampleRejections.slice(0, COLLAPSED_REJECTION_COUNT);
  return (
    <>
      <FormCard
        icon="eye-outline"
        title={t('preview.title')}
        hint={t('preview.hint')}
      >
        <ImportCountRows counts={counts} />
        {uncomparedCount > 0 && (
          <Text variant="caption">
            {t('preview.uncompared', {
              lines: formats.number(uncomparedCount),
            })}
          </Text>
        )}
        {sampleRows.length > 0 && <Divider />}
        {sampleRows.map(({ line, row }) => (
          <SampleRow key={line} row={row} />
        ))}
      </FormCard>
      {counts.rejected > 0 && (
        <SectionHeading
          title={t('rejected.title')}
          hint={t('rejected.previewHint')}
        />
      )}
      {rejections.map(rejection => (
        <RejectionCard key={rejection.line} rejection={rejection} />
      ))}
      {rejections.length < sampleRejections.length && (
        <Button
          compact
          variant="quiet"
          label={t('ui:showMore')}
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}

function SampleRow({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation('imports');
  const { date, money, number } = useFormats();
  const details =
    'serial' in row
      ? [
          row.model,
          row.customer,
          row.installDate && date(row.installDate),
          row.site,
        ]
      : [
          row.name,
          row.price && row.currency && money(row.price, row.currency),
          row.stock === null
            ? null
            : t('preview.stock', { stock: number(row.stock) }),
        ];
  return (
    <View testID="sample-row">
      <Text variant="label">{'serial' in row ? row.serial : row.number}</Text>
      <Text variant="caption">{dotted(...details)}</Text>
    </View>
  );
}

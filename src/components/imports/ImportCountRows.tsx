import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import type { ImportCounts } from '@models/imports/ImportRun';
import { ValueRows } from '@ui';

const OUTCOMES = ['added', 'existing', 'rejected'] as const;

export default function ImportCountRows({
  counts,
}: {
  counts: ImportCounts;
}): ReactElement {
  const { t } = useTranslation('imports');
  const formats = useFormats();
  return (
    <ValueRows
      rows={OUTCOMES.map(outcome => ({
        label: t(`counts.${outcome}`),
        value: formats.number(counts[outcome]),
      }))}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { glyphs, Pill, RowCard } from '@ui';
import {
  type MachineManual,
  useManualRow,
} from '@viewmodels/documents/MachineManualsViewModel';

/** Opens the manual when pressed. */
export default function ManualRow({
  manual,
}: {
  manual: MachineManual;
}): ReactElement {
  const { t } = useTranslation('documents');
  const { fileSize } = useFormats();
  const { copy, open } = useManualRow(manual);
  const { title, pdf, staffOnly } = manual;
  return (
    <RowCard
      icon={glyphs.manual}
      title={title}
      body={
        pdf
          ? `${t('pages', { count: pdf.pages })} · ${fileSize(pdf.file.size)}`
          : undefined
      }
      onPress={open}
      badges={
        (staffOnly || copy) && (
          <>
            {staffOnly && (
              <Pill
                tone="warning"
                icon={glyphs.locked}
                label={t('audience.staff')}
              />
            )}
            {copy === 'current' && (
              <Pill
                tone="success"
                icon={glyphs.success}
                label={t('copy.current')}
              />
            )}
            {copy === 'superseded' && (
              <Pill
                tone="warning"
                icon={glyphs.history}
                label={t('copy.superseded')}
              />
            )}
          </>
        )
      }
    />
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import type { DataExport, ExportScope } from '@models/privacy/DataExport';
import { Button, FormCard, glyphs, Notice, Text } from '@ui';
import {
  useDataExport,
  useVolumeDownload,
} from '@viewmodels/privacy/DataExportViewModel';

const SCOPE_ICONS = { user: glyphs.person, organization: glyphs.company };

export default function ExportCard({
  scope,
}: {
  scope: ExportScope;
}): ReactElement {
  const { t } = useTranslation('privacy');
  const { latest, busy, error, requestExport } = useDataExport(scope);
  return (
    <FormCard icon={SCOPE_ICONS[scope]} title={t(`export.${scope}.title`)}>
      <Text>{t(`export.${scope}.hint`)}</Text>
      {latest?.completedAt === null &&
        (latest.failedAt ? (
          <Notice tone="danger" message={t('export.failed')} />
        ) : (
          <Notice message={t('export.running')} />
        ))}
      {!!latest?.completedAt && <VolumeList dataExport={latest} />}
      {!!error && <Notice tone="danger" message={error} />}
      <Button
        variant={latest ? 'link' : 'outline'}
        label={t(latest ? 'export.again' : `export.${scope}.action`)}
        busy={busy}
        onPress={requestExport}
      />
    </FormCard>
  );
}

function VolumeList({
  dataExport: { volumes, requestedAt, expiresAt },
}: {
  dataExport: DataExport;
}): ReactElement {
  const { t } = useTranslation('privacy');
  const { date, dateTime, fileSize } = useFormats();
  const { run, busy, error } = useVolumeDownload();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  return (
    <>
      <Notice
        tone="success"
        message={t('export.ready', {
          time: dateTime(requestedAt),
          date: date(expiresAt),
        })}
      />
      {volumes.map((volume, index) => (
        <Button
          key={volume.key}
          variant="outline"
          icon="download-outline"
          label={t(volumes.length > 1 ? 'export.saveVolume' : 'export.save', {
            number: index + 1,
            total: volumes.length,
            size: fileSize(volume.size),
          })}
          busy={busy && volume.key === selectedKey}
          disabled={busy}
          onPress={() => {
            setSelectedKey(volume.key);
            void run(volume);
          }}
        />
      ))}
      {!!error && <Notice tone="danger" message={error} />}
    </>
  );
}

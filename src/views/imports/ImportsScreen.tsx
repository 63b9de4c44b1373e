import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import {
  IMPORT_ICON,
  IMPORT_KIND_ICONS,
} from '@components/imports/importIcons';
import ImportStatePill from '@components/imports/ImportStatePill';
import { useFormats } from '@i18n/formats';
import { dotted } from '@models/history/EventWording';
import { IMPORT_RETENTION_DAYS } from '@models/imports/ImportLimits';
import { BarFrame, glyphs, IconButton, PagedList, RowCard, Text } from '@ui';
import { useImportsPage } from '@viewmodels/imports/ImportsViewModel';

export default function ImportsScreen(): ReactElement {
  const { t } = useTranslation('imports');
  const { dateTime, number } = useFormats();
  const { runs, openImport, addImport, goBack } = useImportsPage();
  const addAction = { icon: glyphs.add, label: t('add'), onPress: addImport };
  return (
    <BarFrame
      body="list"
      title={t('title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      actions={<IconButton variant="onHeader" {...addAction} />}
    >
      <PagedList
        list={runs}
        keyOf={({ id }) => id}
        renderItem={({ id, kind, file, createdAt, counts, state }) => (
          <RowCard
            icon={IMPORT_KIND_ICONS[kind]}
            title={file.name}
            subtitle={dotted(t(`kind.${kind}`), dateTime(createdAt))}
            body={t('counts.summary', {
              added: number(counts.added),
              rejected: number(counts.rejected),
            })}
            badges={<ImportStatePill state={state} />}
            onPress={() => openImport(id)}
          />
        )}
        empty={{
          icon: IMPORT_ICON,
          title: t('empty'),
          message: t('emptyHint'),
          action: addAction,
        }}
        footer={
          runs.items.length > 0 && (
            <Text centered variant="caption">
              {t('retention', { days: IMPORT_RETENTION_DAYS })}
            </Text>
          )
        }
      />
    </BarFrame>
  );
}

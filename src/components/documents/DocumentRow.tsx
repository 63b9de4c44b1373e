import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ManualDocument } from '@models/manuals/Document';
import { glyphs, Pill, RowCard } from '@ui';
import {
  useFailureText,
  useModelNames,
} from '@viewmodels/documents/DocumentWordsViewModel';
import { AUDIENCE_ICONS } from './audienceIcons';
import IndexPill from './IndexPill';
import { IndexProgress } from './Progress';

interface Props {
  document: ManualDocument;
  onPress(): void;
}

export default function DocumentRow({
  document,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation('documents');
  const { title, audience, indexState, published } = document;
  const extent = published
    ? `${t('pages', { count: published.pages })} · ${t('revision', {
        number: published.number,
      })}`
    : undefined;
  const unsearchable = published?.unsearchablePages.length ?? 0;
  return (
    <RowCard
      icon={glyphs.document}
      tone={indexState === 'failed' && !published ? 'danger' : undefined}
      title={title}
      subtitle={useModelNames(document)}
      body={useFailureText(document) ?? extent}
      onPress={onPress}
      badges={
        <>
          <IndexPill document={document} />
          {audience !== 'everyone' && (
            <Pill
              icon={AUDIENCE_ICONS[audience]}
              label={t(`audience.${audience}`)}
            />
          )}
          {unsearchable > 0 && (
            <Pill
              tone="warning"
              icon={glyphs.warning}
              label={t('detail.unsearchable', { count: unsearchable })}
            />
          )}
        </>
      }
    >
      {indexState === 'pending' && <IndexProgress {...document} />}
    </RowCard>
  );
}

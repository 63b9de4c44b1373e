import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import type { ManualDocument, Revision } from '@models/manuals/Document';
import { pageRanges } from '@models/manuals/DocumentPlace';
import {
  Button,
  Card,
  FactBoxes,
  type Fact,
  glyphs,
  IconWell,
  Notice,
  space,
  Text,
} from '@ui';
import {
  useFailureText,
  useModelNames,
  useReaderNames,
} from '@viewmodels/documents/DocumentWordsViewModel';
import { AUDIENCE_ICONS } from './audienceIcons';
import IndexPill from './IndexPill';
import { IndexProgress } from './Progress';

interface Props {
  document: ManualDocument;
  onOpen(): void;
  /** What can be done about its file. */
  actions: ReactNode;
}

/** All that staff are told about a document. */
export default function DocumentSheet({
  document,
  onOpen,
  actions,
}: Props): ReactElement {
  const { t } = useTranslation('documents');
  const { title, indexState, published, fileName } = document;
  const failure = useFailureText(document);
  return (
    <>
      <Card style={styles.hero}>
        <IconWell
          icon={glyphs.document}
          size={80}
          tone={failure && !published ? 'danger' : undefined}
        />
        <Text
          centered
          role="heading"
          aria-level={2}
          variant="section"
          style={styles.wide}
        >
          {title}
        </Text>
        <View>
          <IndexPill document={document} />
        </View>
        {indexState === 'pending' && <IndexProgress {...document} />}
        {published && (
          <Button
            icon={glyphs.manual}
            label={t('detail.open')}
            onPress={onOpen}
            style={styles.wide}
          />
        )}
      </Card>
      {!!failure && (
        <Notice
          tone="danger"
          title={t('failure.title', { name: fileName })}
          message={failure}
        />
      )}
      {indexState === 'pending' && !published && (
        <Notice message={t('progress.hint')} />
      )}
      {indexState !== 'indexed' && published && (
        <Notice
          message={t('detail.stillAnswers', { number: published.number })}
        />
      )}
      {indexState !== 'indexed' && actions}
      {published && <PageWarnings {...published} />}
      <Facts {...document} />
      {indexState === 'indexed' && actions}
    </>
  );
}

function PageWarnings({ unsearchablePages, ocrPages }: Revision): ReactElement {
  const { t } = useTranslation('documents');
  const unsearchable = {
    count: unsearchablePages.length,
    pages: pageRanges(unsearchablePages),
  };
  const scanned = { count: ocrPages.length, pages: pageRanges(ocrPages) };
  return (
    <>
      {unsearchable.count > 0 && (
        <Notice
          tone="warning"
          title={t('detail.unsearchable', unsearchable)}
          message={t('detail.unsearchablePages', unsearchable)}
        />
      )}
      {scanned.count > 0 && (
        <Notice
          icon="text-recognition"
          title={t('detail.scanned', scanned)}
          message={t('detail.scannedPages', scanned)}
        />
      )}
    </>
  );
}

function Facts(document: ManualDocument): ReactElement {
  const { t } = useTranslation('documents');
  const { date, fileSize } = useFormats();
  const { audience, published, fileName } = document;
  const extent =
    published &&
    `${t('pages', { count: published.pages })} · ${fileSize(
      published.file.size,
    )}`;
  const facts: Fact[] = [
    {
      icon: glyphs.machine,
      label: t('detail.models'),
      value: useModelNames(document),
    },
    {
      icon: AUDIENCE_ICONS[audience],
      label: t('audience.label'),
      value: useReaderNames(document),
    },
    {
      icon: glyphs.document,
      label: t('detail.file'),
      value: published ? `${published.file.name}\n${extent}` : fileName,
    },
  ];
  if (published) {
    facts.push({
      icon: glyphs.date,
      label: t('detail.published'),
      value: `${t('revision', { number: published.number })} · ${date(
        published.publishedAt,
      )}`,
    });
  }
  return (
    <Card>
      <FactBoxes facts={facts.map(fact => ({ ...fact, wide: true }))} />
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.md, alignItems: 'center', paddingVertical: space.xl },
  wide: { alignSelf: 'stretch' },
});

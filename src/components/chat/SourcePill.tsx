import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SourceLapse } from '@models/manuals/Chat';
import {
  corners,
  glyphs,
  Icon,
  layout,
  palette,
  sizes,
  space,
  Text,
  tones,
  Touchable,
} from '@ui';
import { type Cited, useSourceOpener } from '@viewmodels/chat/SourceViewModel';

interface Props {
  citation: Cited;
  machineId?: string | null;
  lapse?: SourceLapse;
  /** For a page that is not quoted: the pill is grey and titled with the page's heading. */
  withHeading?: boolean;
}

/** Opens the cited page with its passage highlighted, or the article. */
export default function SourcePill({
  citation,
  machineId,
  lapse,
  withHeading,
}: Props): ReactElement {
  const { t } = useTranslation('chat');
  const { kind, sourceTitle, page, printedPage, heading } = citation;
  const isArticle = kind === 'article';
  const title = (withHeading && heading) || sourceTitle;
  const details = [
    isArticle ? t('source.article') : t('source.page', { page }),
    printedPage &&
      printedPage !== String(page) &&
      t('source.printed', { printedPage }),
    citation.ocr && t('source.scanned'),
    citation.staffOnly && t('source.staffOnly'),
    lapse && t(`lapse.${lapse}.title`),
    title !== sourceTitle && sourceTitle,
  ];
  const { wash, border, text } =
    tones[lapse || withHeading ? 'neutral' : 'info'];
  return (
    <Touchable
      testID="source"
      disabled={lapse === 'withdrawn'}
      onPress={useSourceOpener(citation, machineId)}
      style={[
        layout.row,
        styles.pill,
        { backgroundColor: wash, borderColor: border },
      ]}
    >
      <Icon name={isArticle ? glyphs.article : glyphs.manual} color={text} />
      <View style={layout.fill}>
        <Text variant="label" color={text} numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color={palette.mutedOnFill} numberOfLines={3}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Icon name={glyphs.forward} color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.target,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    borderRadius: corners.control,
    borderWidth: 1,
  },
});

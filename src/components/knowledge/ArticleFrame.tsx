import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';
import ConnectionBanner from '@components/common/ConnectionBanner';
import type { ArticleFields } from '@models/knowledge/Article';
import { DetailFrame, layout, palette, Text } from '@ui';
import { useModelNames } from '@viewmodels/documents/DocumentWordsViewModel';
import ArticleBody from './ArticleBody';

interface Props {
  /** Null while there is no article to show. */
  version: ArticleFields | null;
  citedHeading: string | undefined;
  onBack(): void;
  actions?: ReactNode;
  /** Rendered between the title and the body. */
  details?: ReactNode;
  /** Rendered after the body, or alone if `version` is null. */
  children?: ReactNode;
}

/** The article page. It scrolls to the cited section once. */
export default function ArticleFrame({
  version,
  citedHeading,
  details,
  children,
  ...frame
}: Props): ReactElement {
  const { t } = useTranslation('knowledge');
  const modelNames = useModelNames(version ?? { modelIds: [] });
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  function scrollToSection({ nativeEvent }: LayoutChangeEvent): void {
    if (!hasScrolled.current) {
      hasScrolled.current = true;
      scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    }
  }

  return (
    <DetailFrame
      {...frame}
      title={t('article.title')}
      banner={<ConnectionBanner />}
      scrollRef={scrollRef}
    >
      {version && (
        <>
          <View>
            {!!modelNames && (
              <Text variant="label" color={palette.action}>
                {modelNames}
              </Text>
            )}
            <Text selectable role="heading" aria-level={2} variant="title">
              {version.title}
            </Text>
          </View>
          <View style={layout.stack}>{details}</View>
          <ArticleBody
            body={version.body}
            citedHeading={citedHeading}
            onCitedLayout={scrollToSection}
          />
        </>
      )}
      {children}
    </DetailFrame>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  glyphs,
  layout,
  Notice,
  type PagedItems,
  palette,
  RowCard,
  SectionHeading,
} from '@ui';

interface Props {
  title: string;
  list: PagedItems<unknown>;
  onSeeAll(): void;
  empty: ReactNode;
  /** The list's rows. */
  children: ReactNode;
}

/** The first few rows of a list, or why there are none. */
export default function HomeSection({
  title,
  list,
  onSeeAll,
  empty,
  children,
}: Props): ReactElement {
  const { t } = useTranslation(['home', 'ui', 'common']);
  const hasRows = list.items.length > 0;
  const seeAll = {
    label: t('seeAll'),
    'aria-label': `${t('seeAll')}: ${title}`,
    onPress: onSeeAll,
  };
  const insteadOfRows = {
    ready: empty,
    loading: (
      <RowCard
        title={t('ui:loading')}
        leading={<ActivityIndicator aria-hidden color={palette.action} />}
      />
    ),
    offline: (
      <Notice
        tone="warning"
        icon={glyphs.offline}
        message={t('ui:offline.message')}
      />
    ),
    error: (
      <Notice
        tone="danger"
        message={t('ui:error.stale')}
        action={list.retry && { label: t('common:retry'), onPress: list.retry }}
      />
    ),
  };
  return (
    <View role="region" aria-label={title} style={layout.stack}>
      <SectionHeading title={title} action={hasRows ? seeAll : undefined} />
      {hasRows ? children : insteadOfRows[list.phase]}
    </View>
  );
}

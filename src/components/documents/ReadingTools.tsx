import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  corners,
  glyphs,
  IconButton,
  layout,
  palette,
  PromptDialog,
  SearchField,
  sizes,
  space,
  Text,
  Touchable,
} from '@ui';
import type { PdfBridge } from '@viewmodels/documents/PdfPageViewModel';
import {
  type ManualSearch,
  usePageJump,
} from '@viewmodels/documents/ReadingToolsViewModel';

const ZOOM_STEP = 1.4;
const SEARCH_LENGTH = 200;

export function SearchBar({
  text,
  setText,
  step,
  outcome,
  hasMatches,
}: ManualSearch): ReactElement {
  const { t } = useTranslation('documents');
  return (
    <View style={[styles.band, styles.search]}>
      <SearchField
        autoFocus
        label={t('viewer.search')}
        maxLength={SEARCH_LENGTH}
        value={text ?? ''}
        onChangeText={setText}
        onSubmitEditing={() => step('next')}
      />
      {!!text?.trim() && (
        <View style={layout.row}>
          <Text
            role="status"
            aria-live="polite"
            variant="label"
            color={palette.white}
            style={layout.fill}
          >
            {outcome}
          </Text>
          {(['previous', 'next'] as const).map(move => (
            <IconButton
              key={move}
              variant="onHeader"
              icon={move === 'next' ? glyphs.expand : glyphs.collapse}
              label={t(`viewer.${move}`)}
              disabled={!hasMatches}
              onPress={() => step(move)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

interface PageBarProps {
  pdf: PdfBridge;
  pages: number;
  hasPassage: boolean;
}

export function PageBar({
  pdf,
  pages,
  hasPassage,
}: PageBarProps): ReactElement {
  const { t } = useTranslation('documents');
  const jump = usePageJump(pdf, pages);
  const tool = {
    variant: 'onHeader',
    disabled: pdf.phase !== 'drawn',
  } as const;
  const zoomBy = (factor: number) => () => pdf.tell({ type: 'zoom', factor });
  return (
    <View style={[layout.row, styles.band, styles.pageBar]}>
      <Touchable
        accessibilityHint={t('viewer.goTo')}
        disabled={tool.disabled}
        onPress={jump.ask}
        style={[layout.fill, layout.centered, styles.position]}
      >
        <Text
          centered
          variant="label"
          color={palette.white}
          maxFontSizeMultiplier={1.3}
        >
          {t('viewer.pageOf', { page: pdf.page, pages })}
        </Text>
      </Touchable>
      {hasPassage && (
        <IconButton
          {...tool}
          icon="marker"
          label={t('viewer.showPassage')}
          onPress={() => pdf.tell({ type: 'showPassage' })}
        />
      )}
      <IconButton
        {...tool}
        icon="magnify-minus-outline"
        label={t('viewer.zoomOut')}
        onPress={zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        {...tool}
        icon="magnify-plus-outline"
        label={t('viewer.zoomIn')}
        onPress={zoomBy(ZOOM_STEP)}
      />
      <PromptDialog
        visible={jump.isAsking}
        title={t('viewer.goTo')}
        label={t('viewer.pageNumber')}
        input={{ inputMode: 'numeric', placeholder: `1–${pages}` }}
        confirmLabel={t('viewer.go')}
        error={jump.error}
        onConfirm={jump.go}
        onClose={jump.cancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    width: '100%',
    maxWidth: sizes.signIn,
    alignSelf: 'center',
    paddingHorizontal: space.md,
  },
  search: { gap: space.sm, paddingBottom: space.sm },
  pageBar: { paddingVertical: space.sm },
  position: {
    minHeight: sizes.target,
    paddingHorizontal: space.sm,
    borderRadius: corners.well,
    backgroundColor: palette.lightGlass,
  },
});

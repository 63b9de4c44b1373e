import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import GlossaryTermDialog from '@components/knowledge/GlossaryTermDialog';
import { GLOSSARY_ICON } from '@components/knowledge/knowledgeIcons';
import {
  BarFrame,
  ConfirmDialog,
  glyphs,
  IconButton,
  PagedList,
  RowCard,
} from '@ui';
import { useGlossary } from '@viewmodels/knowledge/GlossaryViewModel';

export default function GlossaryScreen(): ReactElement {
  const { t } = useTranslation(['knowledge', 'common']);
  const glossary = useGlossary();
  const { editor, openEditor, closeEditor, deletion } = glossary;
  const addAction = {
    icon: glyphs.add,
    label: t('glossary.add'),
    onPress: () => openEditor(null),
  };
  return (
    <BarFrame
      body="list"
      title={t('glossary.title')}
      onBack={glossary.goBack}
      banner={<ConnectionBanner />}
      actions={<IconButton {...addAction} variant="onHeader" />}
    >
      <PagedList
        list={glossary.list}
        keyOf={term => term.id}
        renderItem={term => {
          const [word = '', ...synonyms] = term.words;
          return (
            <RowCard
              testID="glossary-term"
              title={word}
              body={synonyms.join(', ')}
              onPress={() => openEditor(term)}
              trailing={
                <IconButton
                  icon={glyphs.remove}
                  label={t('glossary.delete', { word })}
                  onPress={() => deletion.request({ termId: term.id })}
                />
              }
            />
          );
        }}
        empty={{
          icon: GLOSSARY_ICON,
          title: t('glossary.empty'),
          message: t('glossary.emptyHint'),
          action: addAction,
        }}
      />
      {editor && (
        <GlossaryTermDialog
          term={editor.term}
          onSaved={closeEditor}
          onClose={closeEditor}
        />
      )}
      <ConfirmDialog
        {...deletion.dialog}
        destructive
        title={t('glossary.deleteTitle', { word: glossary.wordToDelete })}
        message={t('glossary.deleteMessage')}
        confirmLabel={t('common:delete')}
      />
    </BarFrame>
  );
}

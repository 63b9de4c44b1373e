import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import PartDialog from '@components/parts/PartDialog';
import { PART_LIMITS } from '@models/parts/Part';
import { ChipRow, glyphs, Notice, SearchField, SectionHeading } from '@ui';
import {
  type CatalogueEditor,
  type DraftItemList,
  ITEM_FILTERS,
} from '@viewmodels/catalogues/CatalogueEditorViewModel';
import { ITEM_STATE_STYLES } from './catalogueStyles';

interface Props {
  editor: CatalogueEditor;
  list: DraftItemList;
}

export default function DraftListHeader({ editor, list }: Props): ReactElement {
  const { t } = useTranslation(['catalogues', 'parts']);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <SuggestionNotice editor={editor} list={list} />
      <SectionHeading
        title={t('editor.parts')}
        action={{
          label: t('parts:add'),
          icon: glyphs.add,
          onPress: () => setIsAdding(true),
        }}
      />
      {list.itemsByFilter.all.length > 0 && (
        <SearchField
          label={t('parts:search')}
          maxLength={PART_LIMITS.nameLength}
          value={list.searchText}
          onChangeText={list.setSearchText}
        />
      )}
      {list.hasFilters && (
        <ChipRow
          label={t('editor.parts')}
          options={ITEM_FILTERS.map(value => ({
            value,
            label: t(value === 'all' ? 'editor.all' : `itemState.${value}`),
            count: list.itemsByFilter[value].length,
          }))}
          value={list.filter}
          onChange={list.setFilter}
        />
      )}
      {isAdding && (
        <PartDialog
          onPick={part => editor.addPart(part.id)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

function SuggestionNotice({ editor, list }: Props): ReactElement | null {
  const { t } = useTranslation('catalogues');
  const { suggestionCount, isSuggesting: busy } = editor;
  const unmatchedCount = list.itemsByFilter.unmatched.length;
  if (suggestionCount > 0) {
    return (
      <Notice
        icon={ITEM_STATE_STYLES.suggested.icon}
        message={t('editor.suggested', { count: suggestionCount })}
        action={{
          label: t('editor.acceptAll'),
          busy,
          onPress: editor.acceptAllSuggestions,
        }}
      />
    );
  }
  if (editor.hasFoundNoSuggestions) {
    return <Notice tone="warning" message={t('editor.noSuggestions')} />;
  }
  return unmatchedCount > 0 ? (
    <Notice
      tone="warning"
      message={t('editor.unmatched', { count: unmatchedCount })}
      action={{
        label: t('editor.suggest'),
        busy,
        onPress: editor.findSuggestions,
      }}
    />
  ) : null;
}

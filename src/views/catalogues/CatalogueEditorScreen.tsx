import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CATALOGUE_ICONS,
  DRAFT_STATE_STYLES,
} from '@components/catalogues/catalogueStyles';
import {
  DraftActionDialogs,
  DraftActionMenu,
} from '@components/catalogues/DraftActions';
import DraftItemCard from '@components/catalogues/DraftItemCard';
import DraftListHeader from '@components/catalogues/DraftListHeader';
import ItemEditDialog from '@components/catalogues/ItemEditDialog';
import SourceCard from '@components/catalogues/SourceCard';
import ConnectionBanner from '@components/common/ConnectionBanner';
import RecordGate from '@components/common/RecordGate';
import ActionPair from '@components/machines/ActionPair';
import { PART_ICON } from '@components/parts/partIcons';
import {
  type CatalogueDraft,
  getDraftState,
} from '@models/catalogues/Catalogue';
import { DetailFrame, glyphs, PagedList, Pill, RecordCard } from '@ui';
import {
  type DraftSource,
  useCatalogueDraft,
} from '@viewmodels/catalogues/CatalogueDraftViewModel';
import {
  useCatalogueEditor,
  useDraftItemList,
} from '@viewmodels/catalogues/CatalogueEditorViewModel';
import { useCatalogueSource } from '@viewmodels/catalogues/CatalogueSourceViewModel';

export default function CatalogueEditorScreen(): ReactElement {
  const { t } = useTranslation('catalogues');
  const source = useCatalogueDraft();
  return (
    <RecordGate source={source} title={t('title')}>
      {draft => <EditorPage {...source} draft={draft} />}
    </RecordGate>
  );
}

function EditorPage({
  draft,
  modelName,
  goBack,
}: DraftSource & { draft: CatalogueDraft }): ReactElement {
  const { t } = useTranslation(['catalogues', 'parts']);
  const editor = useCatalogueEditor(draft);
  const list = useDraftItemList(draft);
  const source = useCatalogueSource(draft);
  const [editedItemId, setEditedItemId] = useState<string | null>(null);
  const state = getDraftState(draft);
  const hasItems = draft.items.length > 0;
  return (
    <DetailFrame
      body="list"
      title={t('title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      actions={<DraftActionMenu draft={draft} editor={editor} />}
      summary={
        <RecordCard
          id={modelName}
          status={
            <Pill {...DRAFT_STATE_STYLES[state]} label={t(`state.${state}`)} />
          }
        />
      }
      footer={
        hasItems && (
          <ActionPair
            second={{
              label: t('editor.preview'),
              icon: CATALOGUE_ICONS.preview,
              onPress: editor.openPreview,
            }}
            main={{
              label: t('action.publish.label'),
              icon: glyphs.upload,
              disabled: state === 'published',
              onPress: () => editor.requestAction('publish'),
            }}
          />
        )
      }
    >
      <PagedList
        list={{ items: list.items, phase: 'ready' }}
        keyOf={item => item.id}
        renderItem={item => (
          <DraftItemCard
            item={item}
            hasPicture={draft.view?.kind === 'picture'}
            onPress={() => setEditedItemId(item.id)}
          />
        )}
        empty={
          hasItems
            ? { icon: glyphs.search, title: t('parts:noMatch') }
            : {
                icon: PART_ICON,
                title: t('parts:empty'),
                message: t('editor.emptyHint'),
              }
        }
        header={
          <>
            <SourceCard view={draft.view} source={source} />
            <DraftListHeader editor={editor} list={list} />
          </>
        }
      />
      <ItemEditDialog
        draft={draft}
        itemId={editedItemId}
        onClose={() => setEditedItemId(null)}
      />
      <DraftActionDialogs
        editor={editor}
        unmatchedCount={list.itemsByFilter.unmatched.length}
      />
    </DetailFrame>
  );
}

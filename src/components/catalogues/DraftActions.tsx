import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import HeaderMenu from '@components/common/HeaderMenu';
import {
  type CatalogueDraft,
  EMPTY_REVISION,
} from '@models/catalogues/Catalogue';
import { ConfirmDialog, ErrorDialog, glyphs, type IconName, Notice } from '@ui';
import {
  type CatalogueEditor,
  DRAFT_ACTIONS,
  type DraftAction,
} from '@viewmodels/catalogues/CatalogueEditorViewModel';
import { CATALOGUE_ICONS } from './catalogueStyles';

const ACTION_ICONS: Record<DraftAction, IconName> = {
  publish: glyphs.upload,
  withdraw: CATALOGUE_ICONS.hidden,
  removeView: 'cube-off-outline',
  delete: glyphs.remove,
};

export function DraftActionMenu({
  draft,
  editor,
}: {
  draft: CatalogueDraft;
  editor: CatalogueEditor;
}): ReactElement {
  const { t } = useTranslation('catalogues');
  const isInMenu: Record<DraftAction, boolean> = {
    publish: false,
    withdraw: draft.publishedRevision !== null,
    removeView: draft.view !== null,
    delete: draft.revision !== EMPTY_REVISION,
  };
  return (
    <HeaderMenu
      items={DRAFT_ACTIONS.filter(action => isInMenu[action]).map(action => ({
        label: t(`action.${action}.label`),
        icon: ACTION_ICONS[action],
        onPress: () => editor.requestAction(action),
      }))}
    />
  );
}

export function DraftActionDialogs({
  editor,
  unmatchedCount,
}: {
  editor: CatalogueEditor;
  unmatchedCount: number;
}): ReactElement {
  const { t } = useTranslation('catalogues');
  const { failure } = editor;
  return (
    <>
      {DRAFT_ACTIONS.map(action => (
        <ConfirmDialog
          key={action}
          {...editor.confirmations[action].dialog}
          destructive={action !== 'publish'}
          icon={ACTION_ICONS[action]}
          title={t(`action.${action}.title`)}
          message={t(`action.${action}.message`)}
          confirmLabel={t(`action.${action}.label`)}
        >
          {action === 'publish' && unmatchedCount > 0 && (
            <Notice
              tone="warning"
              message={t('editor.unmatched', { count: unmatchedCount })}
            />
          )}
        </ConfirmDialog>
      ))}
      {failure && (
        <ErrorDialog
          visible
          message={failure.error}
          onClose={failure.clearError}
        />
      )}
    </>
  );
}

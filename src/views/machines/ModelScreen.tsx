import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CATALOGUE_ICONS } from '@components/catalogues/catalogueStyles';
import NameDialog from '@components/common/NameDialog';
import DirectoryRecordPage from '@components/machines/DirectoryRecordPage';
import { glyphs } from '@ui';
import { useModel } from '@viewmodels/machines/DirectoryViewModel';

export default function ModelScreen(): ReactElement {
  const { t } = useTranslation(['directory', 'catalogues', 'home']);
  const { id: modelId, model, editor } = useModel();
  return (
    <DirectoryRecordPage
      kind="model"
      live={model}
      machineFilter={{ modelId }}
      links={[
        {
          screen: 'Documents',
          params: { modelId },
          icon: glyphs.manual,
          label: t('home:shortcut.Documents'),
        },
        {
          screen: 'CatalogueEditor',
          params: { modelId },
          icon: CATALOGUE_ICONS.catalogue,
          label: t('catalogues:title'),
        },
      ]}
      onEdit={editor.open}
    >
      <NameDialog editor={editor} title={t('model.edit')} label={t('name')} />
    </DirectoryRecordPage>
  );
}

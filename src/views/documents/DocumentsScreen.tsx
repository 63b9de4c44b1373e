import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import DocumentRow from '@components/documents/DocumentRow';
import ModelSelect from '@components/machines/ModelSelect';
import { Button, glyphs, ListFrame, PagedList } from '@ui';
import { useDocuments } from '@viewmodels/documents/DocumentsViewModel';

export default function DocumentsScreen(): ReactElement {
  const { t } = useTranslation('documents');
  const { list, modelId, filterBy, open, upload, goBack } = useDocuments();
  const action = upload
    ? { label: t('upload'), icon: glyphs.upload, onPress: upload }
    : undefined;
  const hasRows = list.items.length > 0;
  return (
    <ListFrame
      body="list"
      title={t('title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      footer={action && hasRows && <Button {...action} />}
    >
      <PagedList
        list={list}
        keyOf={document => document.id}
        renderItem={document => (
          <DocumentRow document={document} onPress={() => open(document)} />
        )}
        header={
          (hasRows || modelId) && (
            <ModelSelect
              existingOnly
              placeholder={t('list.allModels')}
              value={modelId}
              onChange={filterBy}
              onClear={() => filterBy()}
            />
          )
        }
        empty={{
          icon: glyphs.manual,
          title: t(modelId ? 'list.emptyForModel' : 'list.empty'),
          message: t(action ? 'list.uploadFirst' : 'list.askAdmin'),
          action,
        }}
      />
    </ListFrame>
  );
}

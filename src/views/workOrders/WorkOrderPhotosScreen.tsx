import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import AttachmentField from '@components/media/AttachmentField';
import AttachmentList from '@components/media/AttachmentList';
import WorkOrderSectionFrame, {
  type SectionProps,
} from '@components/workOrders/WorkOrderSectionFrame';
import type { StoredFile } from '@models/media/StoredFile';
import {
  Card,
  ConfirmDialog,
  EmptyState,
  glyphs,
  IconButton,
  layout,
} from '@ui';
import { useWorkOrderPhotoPicker } from '@viewmodels/workOrders/WorkOrderPhotosViewModel';

export default function WorkOrderPhotosScreen(): ReactElement {
  const { t } = useTranslation('workOrders');
  return <WorkOrderSectionFrame title={t('photos.title')} Content={Photos} />;
}

function Photos({ workOrder, fieldWork }: SectionProps): ReactElement {
  const { t } = useTranslation(['workOrders', 'media', 'common']);
  const picker = useWorkOrderPhotoPicker(workOrder, fieldWork);
  const [fileToRemove, setFileToRemove] = useState<StoredFile | null>(null);
  const { files } = workOrder;
  const emptyState = files.length === 0 && (
    <EmptyState icon={glyphs.camera} title={t('photos.empty')} />
  );
  if (!fieldWork.canEdit) {
    return emptyState || <AttachmentList files={files} />;
  }
  return (
    <>
      <Card>
        <AttachmentField label={t('photos.add')} picker={picker} />
      </Card>
      {emptyState}
      {files.map(file => (
        <Card key={file.key} style={layout.row}>
          <View style={layout.fill}>
            <AttachmentList files={[file]} />
          </View>
          <IconButton
            variant="danger"
            icon={glyphs.remove}
            label={t('media:remove', { name: file.name })}
            onPress={() => setFileToRemove(file)}
          />
        </Card>
      ))}
      {fileToRemove && (
        <ConfirmDialog
          visible
          destructive
          title={t('photos.removeTitle')}
          message={fileToRemove.name}
          confirmLabel={t('common:delete')}
          onConfirm={() => {
            setFileToRemove(null);
            void fieldWork.run({ kind: 'removeFile', key: fileToRemove.key });
          }}
          onClose={() => setFileToRemove(null)}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, FormSelect } from '@ui';
import type { TimeZoneEditor } from '@viewmodels/settings/TimeZoneViewModel';

export default function TimeZoneDialog({
  editor,
}: {
  editor: TimeZoneEditor;
}): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Dialog
      visible={editor.isOpen}
      title={t('timeZone')}
      message={t('timeZoneHint')}
      error={editor.error}
      action={{
        label: t('common:save'),
        busy: editor.busy,
        onPress: editor.save,
      }}
      onClose={editor.close}
    >
      <FormSelect
        control={editor.control}
        name="timeZone"
        label={t('timeZone')}
        options={editor.choices}
      />
    </Dialog>
  );
}

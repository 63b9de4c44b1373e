import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceDialog, glyphs, IconButton } from '@ui';
import {
  ATTACHMENT_LIMITS,
  type AttachmentPicker,
  type AttachmentSource,
} from '@viewmodels/media/AttachmentPickerViewModel';
import { SOURCE_LOOKS } from './sourceLooks';

/** A paperclip that asks where the attachment comes from. */
export default function AttachButton({
  picker,
}: {
  picker: AttachmentPicker;
}): ReactElement {
  const { t } = useTranslation('media');
  const [isAsking, setIsAsking] = useState(false);
  const [choice, setChoice] = useState<{ source: AttachmentSource }>();
  const add = useEffectEvent(picker.add);
  // After the dialog has gone: iOS would dismiss a picker together with the dialog beneath it.
  useEffect(() => {
    if (choice) {
      add(choice.source);
    }
  }, [choice]);

  return (
    <>
      <IconButton
        icon={glyphs.attach}
        label={t('attach')}
        busy={picker.busy}
        onPress={() => setIsAsking(true)}
      />
      <ChoiceDialog
        visible={isAsking}
        title={t('attach')}
        message={t('limits', ATTACHMENT_LIMITS)}
        options={SOURCE_LOOKS.map(source => ({
          ...source,
          label: t(`source.${source.value}`),
          disabled: picker.isFull,
        }))}
        onChange={source => setChoice({ source })}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

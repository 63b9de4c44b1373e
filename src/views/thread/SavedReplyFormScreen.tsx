import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import { useReplyStatusChoice } from '@components/thread/useReplyStatusChoice';
import { PLACEHOLDERS, type SavedReply } from '@models/tickets/SavedReply';
import {
  Chip,
  ChipsField,
  ConfirmDialog,
  DetailFrame,
  Field,
  FormCard,
  FormFrame,
  FormText,
  type FrameProps,
  glyphs,
  IconButton,
  layout,
} from '@ui';
import {
  useEditedReply,
  useSavedReplyForm,
} from '@viewmodels/thread/SavedReplyFormViewModel';

export default function SavedReplyFormScreen(): ReactElement {
  const { t } = useTranslation('thread');
  const { record, isNew, goBack, ...absence } = useEditedReply();
  const frame = {
    title: t(isNew ? 'saved.new' : 'saved.edit'),
    onBack: goBack,
    banner: <ConnectionBanner />,
  };
  return isNew || record ? (
    <ReplyForm frame={frame} reply={record} />
  ) : (
    <DetailFrame {...frame}>
      <AbsentRecord {...absence} />
    </DetailFrame>
  );
}

function ReplyForm({
  frame,
  reply,
}: {
  frame: FrameProps;
  reply: SavedReply | null;
}): ReactElement {
  const { t } = useTranslation(['thread', 'common']);
  const form = useSavedReplyForm(reply);
  const { control, saving, removal } = form;
  return (
    <FormFrame
      {...frame}
      actions={
        reply && (
          <IconButton
            variant="onHeader"
            icon={glyphs.remove}
            label={t('common:delete')}
            onPress={() => removal.ask(true)}
          />
        )
      }
      error={saving.error}
      submit={{
        label: t('common:save'),
        busy: saving.busy,
        onPress: saving.run,
      }}
    >
      <FormCard>
        <FormText
          required
          control={control}
          name="name"
          label={t('saved.name')}
          placeholder={t('saved.namePlaceholder')}
        />
        <FormText
          required
          multiline
          control={control}
          name="body"
          label={t('saved.body')}
          onSelectionChange={event => form.select(event.nativeEvent.selection)}
        />
        <Field
          label={t('saved.placeholders')}
          hint={t('saved.placeholdersHint')}
        >
          <View style={layout.wrap}>
            {PLACEHOLDERS.map(name => (
              <Chip
                key={name}
                icon={glyphs.add}
                label={t(`saved.placeholder.${name}`)}
                onPress={() => form.insert(name)}
              />
            ))}
          </View>
        </Field>
        <ChipsField
          {...useReplyStatusChoice(form.status, form.setStatus)}
          label={t('composer.status')}
        />
      </FormCard>
      <ConfirmDialog
        destructive
        visible={removal.isAsking}
        title={t('saved.deleteTitle', { name: reply?.name })}
        message={t('saved.deleteMessage')}
        confirmLabel={t('common:delete')}
        busy={removal.busy}
        error={removal.error}
        onConfirm={removal.run}
        onClose={() => removal.ask(false)}
      />
      <LeaveDialog guard={form.guard} />
    </FormFrame>
  );
}

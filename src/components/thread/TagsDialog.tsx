import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Chip, Dialog, glyphs, IconButton, layout, TextField } from '@ui';
import { useTagging } from '@viewmodels/thread/TagsViewModel';
import type { TicketActions } from '@viewmodels/thread/TicketActionsViewModel';

export default function TagsDialog({
  ticket,
  tags,
  close,
}: TicketActions): ReactElement {
  const { t } = useTranslation(['thread', 'ui', 'common']);
  const { text, setText, add, remove, busy, error } = useTagging(ticket);
  return (
    <Dialog
      visible
      title={t('facts.tags')}
      cancelLabel={text ? undefined : null}
      action={{
        label: t('ui:done'),
        busy,
        onPress: async () => (await add()) && close(),
      }}
      onClose={close}
    >
      {tags.length > 0 && (
        <View style={layout.wrap}>
          {tags.map(tag => (
            <Chip
              key={tag}
              label={tag}
              aria-label={t('tags.remove', { tag })}
              trailingIcon={glyphs.close}
              onPress={() => remove(tag)}
            />
          ))}
        </View>
      )}
      <TextField
        label={t('tags.label')}
        hint={t('tags.hint')}
        error={error}
        autoCapitalize="none"
        submitBehavior="submit"
        value={text}
        onChangeText={setText}
        onSubmitEditing={add}
        trailing={
          <IconButton
            icon={glyphs.add}
            label={t('tags.add')}
            disabled={!text.trim()}
            onPress={add}
            style={styles.add}
          />
        }
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ add: { marginRight: -10 } });

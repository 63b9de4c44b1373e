import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { redact } from '@models/tickets/TicketOperations';
import { Card, ChoiceRow, Dialog, glyphs, space, Text } from '@ui';
import { redactablesOf } from '@viewmodels/thread/redactables';
import type { TicketActions } from '@viewmodels/thread/TicketActionsViewModel';
import { useTicketCommand } from '@viewmodels/thread/TicketCommandViewModel';

export default function RedactDialog({
  ticket,
  dialog,
  close,
}: TicketActions): ReactElement {
  const { t } = useTranslation('thread');
  const message = dialog?.message;
  const [parts] = useState(() => redactablesOf(message ?? ticket));
  const [chosen, choose] = useState(parts.length === 1 ? parts[0] : undefined);
  const { run, busy, error } = useTicketCommand(redact, ticket, close);
  return (
    <Dialog
      visible
      destructive
      title={t('actions.redact')}
      message={t('redact.message')}
      error={error}
      action={{
        label: t('redact.confirm'),
        busy,
        disabled: !chosen,
        onPress: () => chosen && run({ target: chosen.target }),
      }}
      onClose={close}
    >
      {!!message?.body && (
        <Card tone="neutral">
          <Text numberOfLines={3}>{message.body}</Text>
        </Card>
      )}
      <View role="radiogroup" style={styles.parts}>
        {parts.map(part => {
          const { id, target, fileName = '' } = part;
          const look =
            target.part === 'file'
              ? { label: fileName, icon: glyphs.attach }
              : {
                  label: t(`redact.part.${target.part}`),
                  icon: glyphs.article,
                };
          return (
            <ChoiceRow
              key={id}
              {...look}
              role="radio"
              tone="neutral"
              selected={part === chosen}
              onPress={() => choose(part)}
            />
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ parts: { gap: space.sm } });

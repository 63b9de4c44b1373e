import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { redact } from '@models/tickets/TicketOperations';
import { Card, ChoiceRow, Dialog, glyphs, space, Text } from '@ui';
import {
  listRedactables,
  type RedactionSource,
} from '@viewmodels/thread/redactables';
import type { TicketActions } from '@viewmodels/thread/TicketActionsViewModel';
import { useTicketCommand } from '@viewmodels/thread/TicketCommandViewModel';

function getExcerpt(source: RedactionSource): string | null {
  if ('seq' in source) {
    return source.texts.reason?.value ?? null;
  }
  return 'body' in source ? source.body : null;
}

export default function RedactDialog({
  ticket,
  dialog,
  close,
}: TicketActions): ReactElement {
  const { t } = useTranslation('thread');
  const source = dialog?.redactionSource ?? ticket;
  const excerpt = getExcerpt(source);
  const [parts] = useState(() => listRedactables(source));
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
      {!!excerpt && (
        <Card tone="neutral">
          <Text numberOfLines={3}>{excerpt}</Text>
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

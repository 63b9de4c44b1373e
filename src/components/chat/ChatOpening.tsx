import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AbsentRecord from '@components/common/AbsentRecord';
import MachineSelect from '@components/machines/MachineSelect';
import ModelSelect from '@components/machines/ModelSelect';
import {
  Card,
  EmptyState,
  glyphs,
  Icon,
  IconWell,
  layout,
  palette,
  space,
  Text,
} from '@ui';
import type { Chat } from '@viewmodels/chat/ChatViewModel';

/** What stands above the saved conversations: the choice of a machine, or what to ask about it. */
export default function ChatOpening({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('chat');
  const { place, obstacle, choose, starters } = chat;
  if (!place) {
    return (
      <Card>
        <Welcome title={t('choose.title')} />
        <MachineSelect
          value={null}
          onChange={machineId => choose({ machineId })}
        />
        {chat.mayChooseModel && (
          <ModelSelect
            existingOnly
            label={t('choose.model')}
            value={null}
            onChange={modelId => choose({ modelId })}
          />
        )}
      </Card>
    );
  }
  if (place.phase !== 'ready') {
    return <AbsentRecord {...place} />;
  }
  if (obstacle) {
    const icon = obstacle.isLocked ? glyphs.locked : glyphs.manual;
    return <EmptyState {...obstacle} icon={icon} />;
  }
  return (
    <>
      <Card>
        <Welcome title={t('start.title')} />
        <Text>{t('start.message')}</Text>
        {!!place.ids.machineId && (
          <Text variant="caption">{t('start.recorded')}</Text>
        )}
      </Card>
      {chat.isOnline && starters.length > 0 && (
        <View role="group" aria-label={t('start.try')} style={styles.starters}>
          <Text variant="overline">{t('start.try')}</Text>
          {starters.map(question => (
            <Card
              key={question}
              onPress={() => chat.asking.ask(question)}
              style={[layout.row, styles.starter]}
            >
              <Text
                variant="label"
                color={palette.actionDark}
                style={layout.fill}
              >
                {question}
              </Text>
              <Icon name={glyphs.send} size={18} color={palette.action} />
            </Card>
          ))}
        </View>
      )}
    </>
  );
}

function Welcome({ title }: { title: string }): ReactElement {
  return (
    <View style={[layout.row, styles.welcome]}>
      <IconWell icon={glyphs.chat} />
      <Text role="heading" aria-level={2} variant="bar" style={layout.shrink}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: space.md },
  starters: { gap: space.sm, marginTop: space.sm },
  starter: { paddingVertical: space.md },
});

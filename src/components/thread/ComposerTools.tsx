import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import PassageDialog from '@components/chat/PassageDialog';
import type { Audience } from '@models/accounts/Access';
import type { Ticket } from '@models/tickets/Ticket';
import {
  corners,
  glyphs,
  Icon,
  IconButton,
  layout,
  palette,
  sizes,
  space,
  Text,
  tones,
  Touchable,
} from '@ui';
import { useOrganization } from '@viewmodels/common/SessionViewModel';
import type { Composing } from '@viewmodels/thread/ComposerViewModel';
import { SAVED_REPLY_ICON } from './actionLooks';
import SavedReplyDialog from './SavedReplyDialog';

interface Props {
  composer: Composing;
  ticket: Ticket | null;
}

/** For staff: reply or note, and what can be inserted into either. */
export default function ComposerTools({
  composer,
  ticket,
}: Props): ReactElement {
  const { t } = useTranslation(['thread', 'chat']);
  const [source, setSource] = useState<'saved' | 'passages' | null>(null);
  const hasManuals = useOrganization()?.enabledModules.includes('manuals');
  const close = (): void => setSource(null);
  return (
    <View style={styles.line}>
      <View
        role="tablist"
        aria-label={t('composer.kind')}
        style={[layout.fill, styles.line]}
      >
        <AudienceTab audience="everyone" composer={composer} />
        <AudienceTab audience="staff" composer={composer} />
      </View>
      {ticket && hasManuals && (
        <IconButton
          icon={glyphs.manual}
          label={t('chat:passages.title')}
          onPress={() => setSource('passages')}
        />
      )}
      <IconButton
        icon={SAVED_REPLY_ICON}
        label={t('saved.insert')}
        onPress={() => setSource('saved')}
      />
      {source === 'passages' && ticket && (
        <PassageDialog
          ticket={ticket}
          isNote={composer.audience === 'staff'}
          onInsert={composer.insert}
          onClose={close}
        />
      )}
      {source === 'saved' && (
        <SavedReplyDialog
          ticket={ticket}
          onInsert={composer.insert}
          onClose={close}
        />
      )}
    </View>
  );
}

const TAB_LOOKS = {
  everyone: { ground: palette.actionTint, color: palette.actionDark },
  staff: { ground: tones.warning.solid, color: tones.warning.onSolid },
  idle: { ground: palette.clear, color: palette.mutedOnFill },
};

function AudienceTab({
  audience,
  composer,
}: {
  audience: Audience;
  composer: Composing;
}): ReactElement {
  const { t } = useTranslation('thread');
  const selected = composer.audience === audience;
  const { ground, color } = TAB_LOOKS[selected ? audience : 'idle'];
  const hidesDraft = !selected && composer.hasDraft(audience);
  const name = t(`composer.${audience}.field`);
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={hidesDraft ? t('composer.withDraft', { name }) : name}
      onPress={() => composer.setAudience(audience)}
      style={[styles.line, styles.tab, { backgroundColor: ground }]}
    >
      {audience === 'staff' && (
        <Icon name={glyphs.locked} size={16} color={color} />
      )}
      <Text variant="label" color={color}>
        {t(`composer.${audience}.tab`)}
      </Text>
      {hidesDraft && <View style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  tab: {
    gap: space.xxs,
    minHeight: sizes.target,
    paddingHorizontal: 14,
    borderRadius: corners.control,
  },
  dot: {
    width: 7,
    height: 7,
    borderRadius: corners.round,
    backgroundColor: palette.action,
  },
});

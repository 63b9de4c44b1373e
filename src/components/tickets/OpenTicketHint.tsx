import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  glyphs,
  Icon,
  layout,
  Notice,
  palette,
  sizes,
  space,
  Text,
  tones,
  Touchable,
} from '@ui';
import { useOpenTicketHint } from '@viewmodels/tickets/OpenTicketHintViewModel';

interface Props {
  machineId: string;
  /** The ticket that is being written. */
  ownId: string;
}

export default function OpenTicketHint({
  machineId,
  ownId,
}: Props): ReactElement | null {
  const { t } = useTranslation('tickets');
  const { named, showAll } = useOpenTicketHint(machineId, ownId);
  const links = showAll
    ? [...named, { id: 'all', label: t('form.allOpen'), open: showAll }]
    : named;
  return named.length === 0 ? null : (
    <Notice
      title={t('form.alreadyOpen', { count: named.length })}
      message={t('form.alreadyOpenHint')}
    >
      <View style={styles.links}>
        {links.map(({ id, label, open }) => (
          <Touchable key={id} onPress={open} style={[layout.row, styles.link]}>
            <Text variant="label" numberOfLines={2} style={layout.fill}>
              {label}
            </Text>
            <Icon name={glyphs.forward} color={palette.actionDark} />
          </Touchable>
        ))}
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: space.xs, marginBottom: -space.md },
  link: {
    minHeight: sizes.target,
    borderTopWidth: 1,
    borderTopColor: tones.info.border,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { glyphs, Icon, type IconName, layout, palette, space, Text } from '@ui';
import type { Whereabouts } from '@viewmodels/tickets/TicketCardViewModel';

interface Props extends Whereabouts {
  assignee?: string;
  tags?: readonly string[];
}

/** A card's facts as short icon lines, so that a queue shows many tickets at once. */
export default function TicketLines({
  machine,
  customer,
  assignee = '',
  tags = [],
}: Props): ReactElement {
  const lines: [IconName, string][] = [
    [glyphs.machine, machine],
    [glyphs.company, customer],
    [glyphs.person, assignee],
    ['tag-outline', tags.join(', ')],
  ];
  return (
    <View style={[layout.wrap, styles.lines]}>
      {lines
        .filter(([, text]) => text)
        .map(([icon, text]) => (
          <View key={icon} style={[layout.row, styles.line]}>
            <Icon name={icon} size={16} color={palette.accent} />
            <Text
              variant="caption"
              color={palette.mutedOnFill}
              numberOfLines={1}
              style={layout.shrink}
            >
              {text}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { columnGap: space.md, rowGap: space.xxs },
  line: { maxWidth: '100%', gap: space.xxs },
});

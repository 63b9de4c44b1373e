import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { CLOCK_NAMES } from '@models/sla/SlaClock';
import {
  PRIORITIES,
  type Priority,
  type SlaTargets,
} from '@models/sla/SlaPolicy';
import { FieldError, FormCard, layout, space, Text } from '@ui';
import type { PolicyEditor } from '@viewmodels/plans/PolicyViewModel';
import { useClockWords } from '@viewmodels/sla/ClockWordsViewModel';
import EditRow from './EditRow';
import { TERMS_ICON } from './planIcons';
import TargetsDialog from './TargetsDialog';

const MOST_URGENT_FIRST = [...PRIORITIES].reverse();

export default function TargetsCard({
  editor,
}: {
  editor: PolicyEditor;
}): ReactElement {
  const { t } = useTranslation('sla');
  const [open, setOpen] = useState<Priority | null>(null);
  return (
    <FormCard
      icon={TERMS_ICON}
      title={t('policy.targets')}
      hint={t('policy.targetsHint')}
    >
      <View style={styles.rows}>
        {MOST_URGENT_FIRST.map(priority => (
          <Fragment key={priority}>
            <TargetsRow
              priority={priority}
              targets={editor.draft.targets[priority]}
              onPress={() => setOpen(priority)}
            />
            <FieldError error={editor.problemAt('targets', priority)} />
          </Fragment>
        ))}
      </View>
      {open && (
        <TargetsDialog
          editor={editor}
          priority={open}
          onClose={() => setOpen(null)}
        />
      )}
    </FormCard>
  );
}

interface RowProps {
  priority: Priority;
  targets: SlaTargets;
  onPress(): void;
}

function TargetsRow({ priority, targets, onPress }: RowProps): ReactElement {
  const { t } = useTranslation(['sla', 'common']);
  const words = useClockWords();
  const title = t(`common:priority.${priority}`);
  const lines = CLOCK_NAMES.flatMap(name => {
    const minutes = targets[`${name}Minutes`];
    return minutes === null ? [] : [[t(`clock.${name}`), words.hours(minutes)]];
  });
  return (
    <EditRow
      label={`${title}: ${lines.map(line => line.join(' ')).join(', ')}`}
      onPress={onPress}
    >
      <Text variant="cardTitle">{title}</Text>
      <View style={[layout.wrap, styles.targets]}>
        {lines.map(([clock, target]) => (
          <View key={clock} style={styles.target}>
            <Text variant="meta">{clock}</Text>
            <Text variant="label">{target}</Text>
          </View>
        ))}
      </View>
    </EditRow>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  targets: { columnGap: space.lg, rowGap: 0 },
  target: { marginTop: space.xxs },
});

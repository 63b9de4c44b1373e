import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { spansText } from '@models/plans/WeekOutline';
import { type Weekday, WEEKDAYS } from '@models/sla/BusinessCalendar';
import {
  ChipsField,
  FieldError,
  FormCard,
  glyphs,
  layout,
  palette,
  SelectField,
  space,
  Text,
} from '@ui';
import type { PolicyEditor } from '@viewmodels/plans/PolicyViewModel';
import DayDialog from './DayDialog';
import EditRow from './EditRow';
import ListsFailed from './ListsFailed';

interface Props {
  editor: PolicyEditor;
}

export default function HoursCard({ editor }: Props): ReactElement {
  const { t } = useTranslation('sla');
  const { draft, change, lists } = editor;
  return (
    <FormCard icon={glyphs.time} title={t('serviceHours')}>
      <ChipsField
        label={t('policy.clocksRun')}
        options={[
          { value: 'always', label: t('always') },
          { value: 'set', label: t('policy.setHours') },
        ]}
        value={draft.alwaysOpen ? 'always' : 'set'}
        onChange={mode => change({ alwaysOpen: mode === 'always' })}
      />
      {!draft.alwaysOpen && (
        <>
          <ListsFailed retry={lists.retry} />
          <SelectField
            searchable
            icon="earth"
            label={t('timeZone')}
            options={lists.zones}
            value={draft.timeZone}
            onChange={timeZone => change({ timeZone })}
            error={editor.problemAt('calendar', 'timeZone')}
          />
          <Week editor={editor} />
        </>
      )}
    </FormCard>
  );
}

function Week({ editor }: Props): ReactElement {
  const { t } = useTranslation('sla');
  const [open, setOpen] = useState<Weekday | null>(null);
  return (
    <View style={styles.week}>
      {WEEKDAYS.map(day => {
        const name = t(`weekday.${day}`);
        const hours = spansText(editor.draft.week[day]);
        const shown = hours || t('day.closed');
        return (
          <EditRow
            key={day}
            label={`${name}: ${shown}`}
            onPress={() => setOpen(day)}
          >
            <View style={[layout.row, layout.apart]}>
              <Text variant="label">{name}</Text>
              <Text
                variant="caption"
                color={hours ? palette.ink : palette.muted}
                style={[layout.shrink, styles.hours]}
              >
                {shown.split(', ').join('\n')}
              </Text>
            </View>
          </EditRow>
        );
      })}
      <FieldError error={editor.problemAt('calendar', 'week')} />
      {open && (
        <DayDialog editor={editor} day={open} onClose={() => setOpen(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: space.xs },
  hours: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});

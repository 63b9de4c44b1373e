import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { range } from 'es-toolkit';
import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import {
  Card,
  corners,
  glyphs,
  Icon,
  IconButton,
  layout,
  lifts,
  palette,
  sizes,
  space,
  Text,
  Touchable,
} from '@ui';
import { DAYS_PER_WEEK } from '@viewmodels/maintenance/calendarMonth';
import {
  type PlannerCalendar,
  useHasDueWork,
} from '@viewmodels/maintenance/CalendarViewModel';

const MIN_WIDTH = DAYS_PER_WEEK * sizes.target + 2 * space.xxs;
const MARKER_SIZE = 12;
const MARKERS = {
  due: { icon: 'circle', size: 7, color: palette.action },
  overdue: { icon: 'alert-circle', size: MARKER_SIZE, color: palette.danger },
} as const;

export const formatMonth = (date: string, locale: string): string =>
  DateTime.fromISO(date, { locale }).toLocaleString({
    month: 'long',
    year: 'numeric',
  });

const listWeekdays = (locale: string): string[] =>
  range(DAYS_PER_WEEK).map(days =>
    DateTime.local({ locale })
      .startOf('week')
      .plus({ days })
      .toLocaleString({ weekday: 'short' }),
  );

export default function MonthCalendar({
  calendar,
}: {
  calendar: PlannerCalendar;
}): ReactElement {
  const { t } = useTranslation('maintenance');
  const { locale } = useFormats();
  const { month, moveMonth } = calendar;
  // On a narrow phone the card extends into the gutters, so that each day stays 44 points wide.
  const columnWidth = useWindowDimensions().width - 2 * space.gutter;
  const marginHorizontal = Math.min(0, (columnWidth - MIN_WIDTH) / 2);
  return (
    <Card
      aria-label={t('planner.view.calendar')}
      style={[styles.card, { marginHorizontal }]}
    >
      <View style={[layout.row, styles.navigation]}>
        <IconButton
          variant="quiet"
          icon="chevron-left"
          label={t('calendar.previous')}
          onPress={() => moveMonth(-1)}
        />
        <Text
          centered
          aria-live="polite"
          variant="cardTitle"
          style={layout.fill}
        >
          {formatMonth(month.from, locale)}
        </Text>
        <IconButton
          variant="quiet"
          icon={glyphs.forward}
          label={t('calendar.next')}
          onPress={() => moveMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {listWeekdays(locale).map(weekday => (
          <Text
            key={weekday}
            centered
            variant="meta"
            maxFontSizeMultiplier={1.3}
            style={layout.fill}
          >
            {weekday}
          </Text>
        ))}
      </View>
      <View>
        {month.weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, dayIndex) =>
              date ? (
                <DayCell key={date} date={date} calendar={calendar} />
              ) : (
                <View key={dayIndex} style={styles.day} />
              ),
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

function DayCell({
  date,
  calendar,
}: {
  date: string;
  calendar: PlannerCalendar;
}): ReactElement {
  const { t } = useTranslation('maintenance');
  const formattedDate = useFormats().date(date);
  const hasWork = useHasDueWork(calendar, date);
  const isSelected = date === calendar.selectedDate;
  const state = date < calendar.today ? 'overdue' : 'due';
  const marker = MARKERS[state];
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={
        hasWork
          ? t(`calendar.${state}`, { date: formattedDate })
          : formattedDate
      }
      onPress={() => calendar.toggleDate(date)}
      style={[
        layout.centered,
        styles.day,
        date === calendar.today && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <Text
        variant="label"
        maxFontSizeMultiplier={1.6}
        color={isSelected ? palette.white : palette.ink}
      >
        {DateTime.fromISO(date).day}
      </Text>
      <View style={[layout.centered, styles.marker]}>
        {hasWork && (
          <Icon
            name={marker.icon}
            size={marker.size}
            color={isSelected ? palette.white : marker.color}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: space.xxs,
    borderWidth: 0,
    borderRadius: corners.tile,
    boxShadow: lifts.card,
  },
  navigation: { padding: space.sm },
  week: { flexDirection: 'row' },
  day: {
    flex: 1,
    minHeight: sizes.target,
    paddingTop: space.xs,
    borderWidth: 2,
    borderColor: palette.clear,
    borderRadius: corners.inset,
  },
  today: { borderColor: palette.accent },
  selected: { borderColor: palette.action, backgroundColor: palette.action },
  marker: { height: MARKER_SIZE },
});

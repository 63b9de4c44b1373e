import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { isSameDay } from '@models/history/DateRange';
import type { HistoryEvent } from '@models/history/HistoryEvent';
import { glyphs, type PagedItems, PagedList, space, Text } from '@ui';
import type { HistoryFilters } from '@viewmodels/history/HistoryViewModel';
import EventCard from './EventCard';
import HistoryFilterBar from './HistoryFilterBar';

interface Props {
  events: PagedItems<HistoryEvent>;
  filters: HistoryFilters;
}

export default function Timeline({ events, filters }: Props): ReactElement {
  const { t } = useTranslation(['history', 'machines']);
  const { date } = useFormats();
  const noMatches = {
    icon: glyphs.filter,
    title: t('filter.noMatches'),
    message: t('filter.noMatchesHint'),
    secondaryAction: { label: t('filter.clear'), onPress: filters.clear },
  };
  const noEvents = {
    icon: glyphs.history,
    title: t('machines:detail.history.title'),
    message: t('machines:detail.history.message'),
  };

  function renderEvent(event: HistoryEvent, index: number): ReactElement {
    const previous = events.items[index - 1];
    return (
      <>
        {(!previous || !isSameDay(previous.at, event.at)) && (
          <Text
            role="heading"
            aria-level={2}
            variant="overline"
            style={styles.dayHeading}
          >
            {date(event.at)}
          </Text>
        )}
        <EventCard event={event} timeOnly />
      </>
    );
  }

  return (
    <PagedList
      list={events}
      keyOf={event => event.id}
      renderItem={renderEvent}
      header={<HistoryFilterBar filters={filters} />}
      empty={filters.isActive ? noMatches : noEvents}
    />
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingTop: space.xs, paddingBottom: space.sm },
});

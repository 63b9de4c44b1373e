import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { supportedLanguage } from '@models/common/Language';
import {
  type DateRange,
  toInstantRange,
  UNBOUNDED_RANGE,
} from '@models/history/DateRange';
import {
  EVENT_TOPICS,
  type EventTopic,
  type HistoryEvent,
} from '@models/history/HistoryEvent';
import { HISTORY_WORDS, wordFor } from '@models/history/Voice';
import { type Machine, machines } from '@models/machines/Machine';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type LiveList,
  type LiveRecord,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import { useMachineEvents } from './EventListViewModel';

type TopicFilter = EventTopic | 'all';

export interface HistoryFilters {
  topicOptions: { value: TopicFilter; label: string }[];
  topic: TopicFilter;
  range: DateRange;
  isActive: boolean;
  setTopic(topic: TopicFilter): void;
  setRange(range: DateRange): void;
  clear(): void;
}

interface MachineHistory {
  machine: LiveRecord<Machine>;
  events: LiveList<HistoryEvent>;
  filters: HistoryFilters;
  goBack(): void;
}

function useHistoryFilters(): HistoryFilters {
  const { t, i18n } = useTranslation('history');
  const [topic, setTopic] = useState<TopicFilter>('all');
  const [range, setRange] = useState(UNBOUNDED_RANGE);
  const topicLabels = HISTORY_WORDS[supportedLanguage(i18n.language)].topic;
  return {
    topicOptions: [
      { value: 'all', label: t('filter.all') },
      ...EVENT_TOPICS.map(value => ({
        value,
        label: wordFor(topicLabels, value),
      })),
    ],
    topic,
    range,
    isActive: topic !== 'all' || range.from !== null || range.to !== null,
    setTopic,
    setRange,
    clear() {
      setTopic('all');
      setRange(UNBOUNDED_RANGE);
    },
  };
}

export function useMachineHistory(): MachineHistory {
  const { machineId } = useParams<'History'>();
  const filters = useHistoryFilters();
  return {
    machine: useRecord(machines, machineId),
    events: useMachineEvents(machineId, {
      topic: filters.topic === 'all' ? undefined : filters.topic,
      ...toInstantRange(filters.range),
    }),
    filters,
    goBack: useNavigator().goBack,
  };
}

import { useState } from 'react';
import { type Enrolment, enrolmentsByRecency } from '@models/academy/Enrolment';
import { useNavigator, useParams } from '@navigation/hooks';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export const LEARNER_FILTERS = ['all', 'completed', 'inProgress'] as const;
type LearnerFilter = (typeof LEARNER_FILTERS)[number];

export interface Learners {
  list: LiveList<Enrolment>;
  filter: LearnerFilter;
  setFilter(filter: LearnerFilter): void;
  goBack(): void;
}

export function useLearners(): Learners {
  const { orgId } = useMember();
  const { courseId } = useParams<'Learners'>();
  const [filter, setFilter] = useState<LearnerFilter>('all');
  const completed = filter === 'all' ? undefined : filter === 'completed';
  return {
    list: useList(enrolmentsByRecency({ orgId, courseId, completed })),
    filter,
    setFilter,
    goBack: useNavigator().goBack,
  };
}

import type { ReactElement } from 'react';
import { BadgePill } from '@components/sla/SlaPill';
import { SECOND } from '@models/common/Time';
import { clockBadge } from '@models/sla/SlaBadge';
import type { SlaClock } from '@models/sla/SlaClock';
import { useNow } from '@viewmodels/common/SessionViewModel';

export default function TriageClock({
  clock,
}: {
  clock: SlaClock;
}): ReactElement {
  const now = useNow(SECOND);
  return <BadgePill badge={clockBadge({ ...clock, name: 'response' }, now)} />;
}

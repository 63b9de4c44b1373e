import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { scheduleEscalation } from '@models/alerts/Escalation';
import { HOUR } from '@models/common/Time';

test('reminders back off to one a day, and stop after the twelfth', () => {
  const delayHours = range(13)
    .map(reminderCount =>
      scheduleEscalation(
        { reasons: ['critical'], level: 'admins', reminderCount },
        0,
      ),
    )
    .map(({ escalationDueAt }) => escalationDueAt && escalationDueAt / HOUR);
  expect(delayHours).toEqual([
    0.5,
    1,
    2,
    4,
    8,
    16,
    24,
    24,
    24,
    24,
    24,
    24,
    null,
  ]);
});

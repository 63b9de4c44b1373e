import { expect, test } from 'vitest';
import { scopeOf } from '@models/accounts/Access';
import { workOrdersById } from '@models/workOrders/WorkOrderQueries';

test("a customer's query for a ticket's work orders has the filter that the rules require", () => {
  const scope = scopeOf({
    id: 'user',
    orgId: 'org',
    role: 'customer',
    customerId: 'north',
  });

  const { filters } = workOrdersById({ ...scope, ticketId: 'ticket' });

  expect(filters).toContainEqual(['customerId', '==', 'north']);
});

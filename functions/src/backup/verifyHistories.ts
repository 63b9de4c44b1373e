import pMap from 'p-map';
import { buildEqualityQuery } from '@models/common/Query';
import { verifyPages } from '@models/history/HistoryPages';
import type { VerificationFailure } from '@models/history/HistoryVerifier';
import { type Machine, machines } from '@models/machines/Machine';
import { readHistoryPage } from '@server/history/historyPages';
import { nativeSha256 } from '@server/history/nativeSha256';
import type { Context } from '@server/pipeline/context';
import { readPages } from '@server/pipeline/runQuery';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';

export interface HistoryReport {
  validCount: number;
  /** Of the valid histories. */
  eventCount: number;
  invalid: ({ serial: string } & Pick<VerificationFailure, 'seq' | 'reason'>)[];
}

/** Verifies the stored history of every machine of the organisation. */
export async function verifyHistories(
  server: Server,
  orgId: string,
): Promise<HistoryReport> {
  const report: HistoryReport = { validCount: 0, eventCount: 0, invalid: [] };
  const context: Context = {
    server,
    work: new UnitOfWork(server.db),
    now: server.now(),
    caller: { id: 'restore', orgId, role: 'system', customerId: null },
    actorType: 'system',
    channel: 'system',
  };

  async function verifyMachine({ id, serial }: Machine): Promise<void> {
    const { verification } = await verifyPages(
      id,
      cursor => readHistoryPage(context, id, cursor),
      { sha256: nativeSha256 },
    );
    if (verification.valid) {
      report.validCount += 1;
      report.eventCount += verification.head.seq;
    } else {
      const { seq, reason } = verification;
      report.invalid.push({ serial, seq, reason });
    }
  }

  const query = buildEqualityQuery(machines, [['orgId', '==', orgId]], 1000);
  for await (const page of readPages(server.db, query)) {
    await pMap(page, verifyMachine, { concurrency: 16 });
  }
  return report;
}

import { IANAZone } from 'luxon';
import { DAY_MS, MINUTE_MS } from './Interval';

/** A zone's distance from UTC, which holds at least up to `until`. */
export interface OffsetPeriod {
  offsetMs: number;
  until: number;
}

const SECOND_MS = 1000;
// The shortest time between two changes of one zone's offset is a week.
const PROBE_MS = 4 * DAY_MS;
const BLOCK_MS = 32 * PROBE_MS;

// Asking Intl for one offset costs more than a whole due time, so each block is asked once.
const blocksByZone = new Map<string, Map<number, OffsetPeriod[]>>();

function findChange(zone: IANAZone, from: number, to: number): number {
  const before = zone.offset(from);
  let [low, high] = [from / SECOND_MS, to / SECOND_MS];
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (zone.offset(middle * SECOND_MS) === before) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return high * SECOND_MS;
}

function scanBlock(timeZone: string, block: number): OffsetPeriod[] {
  const zone = IANAZone.create(timeZone);
  if (!zone.isValid) {
    throw new RangeError(`Unknown time zone: ${timeZone}`);
  }
  const offsetAt = (at: number) => Math.round(zone.offset(at) * MINUTE_MS);
  const start = block * BLOCK_MS;
  const periods: OffsetPeriod[] = [];
  let offsetMs = offsetAt(start);
  for (let at = start; at < start + BLOCK_MS; at += PROBE_MS) {
    const next = offsetAt(at + PROBE_MS);
    if (next !== offsetMs) {
      periods.push({ offsetMs, until: findChange(zone, at, at + PROBE_MS) });
      offsetMs = next;
    }
  }
  return [...periods, { offsetMs, until: start + BLOCK_MS }];
}

export function offsetPeriodAt(timeZone: string, at: number): OffsetPeriod {
  const block = Math.floor(at / BLOCK_MS);
  const blocks =
    blocksByZone.get(timeZone) ?? new Map<number, OffsetPeriod[]>();
  let periods = blocks.get(block);
  if (!periods) {
    periods = scanBlock(timeZone, block);
    blocksByZone.set(timeZone, blocks.set(block, periods));
  }
  const period = periods.find(({ until }) => at < until);
  if (!period || Number.isNaN(period.offsetMs)) {
    throw new RangeError(`Not an instant: ${at}`);
  }
  return period;
}

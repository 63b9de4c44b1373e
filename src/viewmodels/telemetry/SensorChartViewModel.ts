import { useEffect, useRef, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useThrottledCallback } from 'use-debounce';
import type { ResultOf } from '@models/common/Operation';
import { SECOND } from '@models/common/Time';
import type { Sensor } from '@models/telemetry/Sensor';
import {
  CHART_SPANS,
  type ChartSpan,
  getSensorChart,
} from '@models/telemetry/TelemetryOperations';
import {
  type Requested,
  useRequest,
} from '@viewmodels/common/RequestViewModel';

export type ChartData = ResultOf<typeof getSensorChart>;

export interface SensorChartState {
  chart: Requested<ChartData>;
  span: ChartSpan;
  setSpan(span: ChartSpan): void;
  /** Null where the sensor has no readings in that direction. */
  showEarlier: (() => void) | null;
  showLater: (() => void) | null;
}

const REFRESH_INTERVAL = 10 * SECOND;

/**
 * Calls `refresh` when the screen regains focus, since the limit may have been edited, and at most
 * once in REFRESH_INTERVAL when `liveAt` changes.
 */
function useChartRefresh(liveAt: number | null, refresh: () => void): void {
  const isFocused = useIsFocused();
  const throttledRefresh = useThrottledCallback(refresh, REFRESH_INTERVAL);
  const previous = useRef({ isFocused, liveAt });
  useEffect(() => {
    if (isFocused && !previous.current.isFocused) {
      refresh();
    } else if (isFocused && previous.current.liveAt !== liveAt) {
      throttledRefresh();
    }
    previous.current = { isFocused, liveAt };
  }, [liveAt, isFocused, refresh, throttledRefresh]);
}

/** Starts centred on `initialCenter` or, without one, follows the latest reading. */
export function useSensorChart(
  machineId: string,
  sensor: Sensor,
  initialCenter: number | null,
): SensorChartState {
  const [span, setSpan] = useState<ChartSpan>('day');
  const [center, setCenter] = useState(initialCenter);

  const spanMs = CHART_SPANS[span];
  const latestAt = sensor.latest.at;
  const to = Math.min((center ?? Infinity) + spanMs / 2, latestAt);
  const isLive = to === latestAt;
  const chart = useRequest(getSensorChart, {
    machineId,
    sensor: sensor.name,
    spanMs,
    endAt: isLive ? null : to,
  });
  useChartRefresh(isLive ? latestAt : null, chart.retry);

  const showUntil = (endAt: number): void =>
    setCenter(endAt >= latestAt ? null : endAt - spanMs / 2);
  return {
    chart,
    span,
    setSpan,
    showEarlier:
      to - spanMs > sensor.firstAt ? () => showUntil(to - spanMs) : null,
    showLater: isLive ? null : () => showUntil(to + spanMs),
  };
}

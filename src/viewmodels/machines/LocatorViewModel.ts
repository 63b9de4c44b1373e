import { useState } from 'react';
import type { Position } from '@models/machines/Position';
import {
  locateDevice,
  type LocationFailure,
} from '@services/device/locateDevice';
import { systemSettings } from '@services/device/systemSettings';
import { useTask } from '@viewmodels/common/OperationViewModel';

interface Locator {
  locate(): void;
  busy: boolean;
  failure: LocationFailure | null;
  /** Set while the permission is denied, on a device that can link to its settings. */
  openSettings: (() => void) | null;
}

export function useLocator(onLocated: (position: Position) => void): Locator {
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const { run, busy } = useTask(async () => {
    setFailure(null);
    const result = await locateDevice();
    if (typeof result === 'string') {
      setFailure(result);
    } else {
      onLocated(result);
    }
  });
  return {
    locate: run,
    busy,
    failure,
    openSettings: failure === 'denied' ? systemSettings.open : null,
  };
}

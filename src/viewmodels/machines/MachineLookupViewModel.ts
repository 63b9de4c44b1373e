import { parseLabelLink } from '@models/labels/LabelLink';
import { findGs1Serial } from '@models/machines/Gs1';
import { machines } from '@models/machines/Machine';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { type SerialLookup, useSerialLookup } from './SerialLookupViewModel';

function useLabelLookup(machineId: string | null): SerialLookup {
  const { record, phase, retry } = useRecord(machines, machineId);
  if (record) {
    return { phase: 'found', serial: record.serial, machineId, retry };
  }
  const isAnswered = phase === 'missing' || phase === 'ready';
  return {
    phase: isAnswered ? 'unknownLabel' : phase,
    serial: '',
    machineId: null,
    retry,
  };
}

/** Finds the machine for a label's link, a GS1 code or a bare serial. */
export function useMachineLookup(text: string | null): SerialLookup {
  const machineId = text ? parseLabelLink(text) : null;
  const byLabel = useLabelLookup(machineId);
  const byWholeText = useSerialLookup(machineId ? null : text);
  const byGs1Serial = useSerialLookup(text ? findGs1Serial(text.trim()) : null);
  if (machineId) {
    return byLabel;
  }
  // A machine may be registered under the whole text of its GS1 code.
  const prefersWholeText =
    byGs1Serial.phase === 'idle' ||
    byWholeText.phase === 'found' ||
    (byWholeText.phase === 'loading' && byGs1Serial.phase === 'unknown');
  return prefersWholeText ? byWholeText : byGs1Serial;
}

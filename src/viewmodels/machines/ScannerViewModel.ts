import { useEffect, useRef, useState } from 'react';
import { Keyboard, Vibration } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { mayRegisterMachine } from '@models/machines/MachineOperations';
import { useNavigator } from '@navigation/hooks';
import { systemSettings } from '@services/device/systemSettings';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { useMachineLookup } from './MachineLookupViewModel';
import type { SerialLookup } from './SerialLookupViewModel';

export interface Scanner {
  isShown: boolean;
  lookup: SerialLookup;
  typed: string;
  type(text: string): void;
  submitTyped(): void;
  takeCode(code: string): void;
  scanAgain(): void;
  /** Null where the member may not register machines. */
  register: (() => void) | null;
  /** Null where the platform has no settings page to open. */
  openSettings: (() => void) | null;
  close(): void;
}

const BUZZ_MS = 100;

export function useScanner(): Scanner {
  const navigator = useNavigator();
  const [typed, setTyped] = useState('');
  const [sought, setSought] = useState<string | null>(null);
  const lookup = useMachineLookup(sought);
  // A plate often carries several codes, and the camera reports each many times a second.
  const triedCodes = useRef(new Set<string>());

  const { machineId, serial, phase } = lookup;
  useEffect(() => {
    if (machineId) {
      navigator.replace('Machine', { machineId });
    }
  }, [navigator, machineId]);

  return {
    isShown: useIsFocused(),
    lookup,
    typed,
    type(text) {
      setTyped(text);
      setSought(null);
    },
    submitTyped() {
      if (typed.trim()) {
        Keyboard.dismiss();
        setSought(typed);
      }
    },
    takeCode(code) {
      const isBusy = typed !== '' || phase === 'loading' || phase === 'found';
      if (!isBusy && !triedCodes.current.has(code)) {
        triedCodes.current.add(code);
        Vibration.vibrate(BUZZ_MS);
        setSought(code);
      }
    },
    scanAgain() {
      triedCodes.current.clear();
      setTyped('');
      setSought(null);
    },
    register: mayRegisterMachine(useMember())
      ? () => navigator.replace('MachineForm', { serial })
      : null,
    openSettings: systemSettings.open,
    close: navigator.goBack,
  };
}

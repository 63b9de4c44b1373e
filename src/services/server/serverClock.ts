import { z } from 'zod';
import { SECOND } from '@models/common/Time';
import type { TextStorage } from '@services/device/types';
import { readStored, writeStored } from '@services/offline/storedFormat';
import type { Stop } from './backend';

const OFFSET_PATH = 'clock.json';

/** The server's time, whatever this device's clock is set to. */
export class ServerClock {
  private offset = 0;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly storage: TextStorage) {}

  now(): number {
    return Date.now() + this.offset;
  }

  async restore(): Promise<void> {
    this.offset =
      (await readStored(this.storage, OFFSET_PATH, z.number())) ?? this.offset;
  }

  /** `serverTime` was read between `sentAt` and now, which bounds the true offset. */
  correct(sentAt: number, serverTime: number): void {
    const [least, most] = [serverTime - Date.now(), serverTime - sentAt];
    if (this.offset < least - SECOND || this.offset > most + SECOND) {
      // The server stamps a reply as it leaves, so the truth is near the lower bound.
      this.offset = least;
      this.listeners.forEach(listener => listener());
      writeStored(this.storage, OFFSET_PATH, least).catch(() => undefined);
    }
  }

  onCorrected(listener: () => void): Stop {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

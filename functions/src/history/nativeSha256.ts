import { hash } from 'node:crypto';
import type { Sha256 } from '@models/history/HistoryChain';

export const nativeSha256: Sha256 = text => hash('sha256', text);

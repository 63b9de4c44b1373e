import { v4 as uuid } from 'uuid';
import type {
  Endpoint,
  Envelope,
  InputOf,
  Operation,
  ResultOf,
} from '@models/common/Operation';
import type { Stop, Transport } from './backend';
import type { ServerClock } from './serverClock';

export const newId = (): string => uuid();

export class Api {
  private readonly commandListeners = new Set<() => void>();

  constructor(
    private readonly transport: Transport,
    private readonly clock: ServerClock,
  ) {}

  /** Repeat a command under the same `id`, and the server applies it once. */
  call<O extends Operation>(
    operation: O,
    payload: InputOf<O>,
    id = newId(),
  ): Promise<ResultOf<O>> {
    return this.send(operation.endpoint, {
      id,
      type: operation.type,
      payload,
    }) as Promise<ResultOf<O>>;
  }

  async send(endpoint: Endpoint, envelope: Envelope): Promise<unknown> {
    const sentAt = Date.now();
    // A callable would turn `undefined` into null; as JSON it is left out.
    const { result, serverTime } = await this.transport(
      endpoint,
      JSON.parse(JSON.stringify(envelope)),
    );
    this.clock.correct(sentAt, serverTime);
    if (endpoint === 'command') {
      this.commandListeners.forEach(listener => listener());
    }
    return result;
  }

  onCommandApplied(listener: () => void): Stop {
    this.commandListeners.add(listener);
    return () => this.commandListeners.delete(listener);
  }
}

import type { StoreApi } from 'zustand/vanilla';
import type { KeyValue } from '../sync/ports';
import { parseStored, prefixOf } from './layout';

export type Kept = Readonly<Record<string, unknown>>;

/** Small values of one user that outlive a restart: half-filled forms, the last Dashboard. */
export class KeptValues {
  private readonly prefix: string;

  constructor(
    owner: string,
    private readonly storage: KeyValue,
    private readonly store: StoreApi<Kept>,
  ) {
    this.prefix = prefixOf(owner, 'kept');
  }

  async load(): Promise<Kept> {
    const keys = (await this.storage.keys()).filter((key) => key.startsWith(this.prefix));
    const values = await this.storage.read(keys);
    return Object.fromEntries(
      keys.map((key, at) => [key.slice(this.prefix.length), parseStored(values[at])]),
    );
  }

  async set(name: string, value: unknown): Promise<void> {
    if (value === undefined && this.store.getState()[name] === undefined) return;
    this.store.setState({ [name]: value });
    if (value === undefined) await this.storage.remove([this.prefix + name]);
    else await this.storage.write(this.prefix + name, JSON.stringify(value));
  }
}

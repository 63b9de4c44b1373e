import { createStore, get, promisifyRequest, type UseStore } from 'idb-keyval';
import { checkedPath } from './storagePath';

// "0" is the character after "/".
const below = (folder: string): IDBKeyRange =>
  IDBKeyRange.bound(`${folder}/`, `${folder}0`, false, true);

/** Values by path in IndexedDB. Each call is one transaction, so calls keep their order. */
export class PathStore<T> {
  private readonly transact: UseStore;

  constructor(name: string) {
    this.transact = createStore(`serialwright-${name}`, name);
  }

  async read(path: string): Promise<T | null> {
    return (await get<T>(checkedPath(path), this.transact)) ?? null;
  }

  write(path: string, value: T): Promise<void> {
    return this.transact('readwrite', store => {
      store.put(value, checkedPath(path));
      return promisifyRequest(store.transaction);
    });
  }

  async list(folder: string): Promise<string[]> {
    const keys = await this.transact('readonly', store =>
      promisifyRequest(store.getAllKeys(below(checkedPath(folder)))),
    );
    return keys.map(String);
  }

  remove(pathOrFolder: string): Promise<void> {
    return this.transact('readwrite', store => {
      const path = checkedPath(pathOrFolder);
      store.delete(path);
      store.delete(below(path));
      return promisifyRequest(store.transaction);
    });
  }
}

import { useEffect, useState } from 'react';

type Bytes = Uint8Array<ArrayBuffer>;

// Local storage would hold only a few photos, and results need its room.
const DATABASE = 'queued-photos';
const FILES = 'files';

export async function keepFile(name: string, bytes: Bytes): Promise<void> {
  await transact('readwrite', (files) => files.put(bytes, name));
}

export function readFile(name: string): Promise<Bytes | undefined> {
  return transact('readonly', (files) => files.get(name) as IDBRequest<Bytes | undefined>);
}

export function deleteFile(name: string): Promise<void> {
  return transact('readwrite', (files) => files.delete(name));
}

export function useFileUri(name: string): string | undefined {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const opening = readFile(name).then((bytes) => bytes && URL.createObjectURL(new Blob([bytes])));
    void opening.then(setUri);
    return () => void opening.then((opened) => opened && URL.revokeObjectURL(opened));
  }, [name]);
  return uri;
}

/** Resolves once the transaction is on disk. */
function transact<Value>(
  mode: IDBTransactionMode,
  ask: (files: IDBObjectStore) => IDBRequest<Value>,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const fail = (cause: unknown): void => reject(new Error('IndexedDB failed', { cause }));
    const opening = indexedDB.open(DATABASE);
    opening.onupgradeneeded = () => opening.result.createObjectStore(FILES);
    opening.onerror = () => fail(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(FILES, mode, { durability: 'strict' });
      const request = ask(transaction.objectStore(FILES));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => fail(transaction.error);
      opening.result.close();
    };
  });
}

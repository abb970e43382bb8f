import { createFakeKeyValueStorage } from '../fakes/createFakeKeyValueStorage';

const STORE_NAME = 'items';

function waitForResult(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/**
 * A `keyValueStorage` that reads from memory and writes through to IndexedDB. localStorage is too
 * small for a large library.
 */
export async function openPersistentStorage(databaseName) {
  const openRequest = indexedDB.open(databaseName);
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME, { keyPath: 'key' });
  const database = await waitForResult(openRequest);

  function runTransaction(createRequest) {
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    const request = createRequest(transaction.objectStore(STORE_NAME));
    // An explicit commit completes even if the page unloads next.
    transaction.commit();
    return waitForResult(request);
  }

  const memoryStorage = createFakeKeyValueStorage();
  const items = await runTransaction(store => store.getAll());
  items.forEach(({ key, text }) => memoryStorage.setItem(key, text));

  return {
    ...memoryStorage,
    setItem(key, text) {
      memoryStorage.setItem(key, text);
      runTransaction(store => store.put({ key, text }));
    },
    removeItem(key) {
      memoryStorage.removeItem(key);
      runTransaction(store => store.delete(key));
    },
    clearDatabase: () => runTransaction(store => store.clear()),
  };
}

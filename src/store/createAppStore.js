import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createStorage } from '../storage/createStorage';
import { createTaskRunner } from './createTaskRunner';
import { rootReducer } from './rootReducer';

/** Thunks receive `services`, `storage` and `tasks` as their extra argument. */
export function createAppStore(services) {
  const extraArgument = {
    ...services,
    storage: createStorage(services.keyValueStorage),
    tasks: createTaskRunner(services.clock),
  };
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk the whole state on every action, and the indexes are Maps and typed arrays.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware({ extra: extraArgument }).middleware),
  });
}

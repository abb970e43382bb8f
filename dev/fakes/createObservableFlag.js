import { createEmitter } from '../../src/domain/createEmitter';

/** A boolean that starts `true` and notifies its listeners of each change. */
export function createObservableFlag() {
  const changes = createEmitter();
  let value = true;
  return {
    ...changes,
    getValue: () => value,
    setValue(nextValue) {
      if (nextValue !== value) {
        value = nextValue;
        changes.emit(value);
      }
    },
  };
}

import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/** `createSelector` for large inputs that change often: it retains only the latest result. */
export const createLatestSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

export const selectDuplicateGroupCount = () => null;

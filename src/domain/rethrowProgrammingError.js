/**
 * Every failure of storage or a service has a `code`. An error without one is a bug, which must
 * reach the runtime's error reporting. Call this last in a `catch`, once the state is consistent.
 */
export function rethrowProgrammingError(error) {
  if (error.code === undefined) {
    throw error;
  }
}

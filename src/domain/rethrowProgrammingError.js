/**
 * Every failure of storage or a service has a `code`. An error without one is a bug, which must
 * show in development and fail a test. Call this last in a `catch`, once the state is consistent.
 */
export function rethrowProgrammingError(error) {
  if (error.code === undefined) {
    throw error;
  }
}

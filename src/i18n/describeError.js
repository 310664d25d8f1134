/** Returns the user's message for a failure, by its `code`. */
export const describeError = (error, t) =>
  t(`errors.${error.code}`, { defaultValue: '' }) ||
  t(error.status >= 500 ? 'errors.server' : 'errors.unknown');

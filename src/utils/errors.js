/** A failure that the user is told about. `code` selects its text among the `errors.*` translations. */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.code = code;
  }
}

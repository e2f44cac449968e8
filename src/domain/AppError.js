/**
 * An expected failure that callers handle by `code`. Any other error is a
 * defect or a device failure, and is sent to the crash reporter.
 */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

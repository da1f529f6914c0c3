export const MAX_ACTIVITY_FILE_BYTES = 50 * 1024 * 1024;
/** FIT holds about ten times as many samples per byte as XML. */
export const MAX_FIT_FILE_BYTES = 20 * 1024 * 1024;

export const ACTIVITY_FILE_ERROR_CODES = [
  'file_too_large',
  'empty_file',
  'compressed_file',
  'unknown_format',
  'damaged_file',
  'course_file',
  'no_activity',
  'missing_start_time',
  'implausible_values',
] as const;
export type ActivityFileErrorCode = (typeof ACTIVITY_FILE_ERROR_CODES)[number];

/** A file that holds no usable activity. The app turns `code` into the athlete's words. */
export class ActivityFileError extends Error {
  override readonly name = 'ActivityFileError';
  readonly code: ActivityFileErrorCode;

  constructor(code: ActivityFileErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

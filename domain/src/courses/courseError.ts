export type CourseErrorCode =
  | 'fileTooLarge'
  | 'emptyFile'
  | 'notXml'
  | 'htmlPage'
  | 'notGpx'
  | 'truncatedFile'
  | 'invalidCoordinates'
  | 'waypointsOnly'
  | 'noPoints'
  | 'singlePoint'
  | 'zeroLength'
  | 'tooLong';

/** Input that holds no usable course. The app turns `code` into the athlete's words. */
export class CourseError extends Error {
  override readonly name = 'CourseError';
  readonly code: CourseErrorCode;

  constructor(code: CourseErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

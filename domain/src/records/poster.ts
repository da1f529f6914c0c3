import { defineEnum, defineName, defineText, MAX_NOTE_LENGTH } from './fields';

export const POSTER_SUBJECT_TYPES = ['race', 'milestone'] as const;

export const posterFields = {
  subjectType: defineEnum(POSTER_SUBJECT_TYPES),
  subjectId: defineName(),
  template: defineName(),
  /** Valid only on the phone that rendered the image. */
  imageUri: defineText(MAX_NOTE_LENGTH).default(''),
};

export * from './gradeFactors';
export * from './planPacing';
export * from './power';
export { getElapsedSecAtKm, getKmAtElapsedSec, listLegSegments } from './timeline';
export type * from './types';

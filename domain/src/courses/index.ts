export * from './buildCourse';
export * from './courseError';
export * from './downsample';
export * from './geometry';
export * from './interpolation';
export * from './transform';
export * from './courseFromGpx';
export { assertGpxSize, MAX_GPX_BYTES } from './gpxDocument';
export * from './drawing';

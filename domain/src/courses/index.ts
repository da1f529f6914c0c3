export * from './buildCourse';
export * from './courseError';
export * from './downsample';
export * from './geometry';
export * from './interpolation';
export * from './transform';

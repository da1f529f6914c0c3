export * from './percentages';
export * from './scalars';

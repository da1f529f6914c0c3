export * from './conversion';
export * from './formatting';
export * from './parsing';
export * from './sportQuantities';

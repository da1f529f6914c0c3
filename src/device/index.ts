export * from './billing';
export * from './device';
export * from './map';
export * from './views';

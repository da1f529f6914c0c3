export * from './catalogueRace';
export * from './countries';
export * from './folding';
export * from './legs';
export * from './outline';
export * from './presets';
export * from './search';
export * from './status';

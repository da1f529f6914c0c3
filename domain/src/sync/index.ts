export * from './equality';
export * from './merge';
export * from './protocol';
export * from './stamps';
export * from './permissions';

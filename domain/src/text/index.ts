export * from './folding';
export * from './spacing';

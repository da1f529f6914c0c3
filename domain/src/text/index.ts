export * from './folding';

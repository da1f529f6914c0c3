export * from './raceCard';

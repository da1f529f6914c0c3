export * from './CatalogueRaceCard';
export * from './RaceCard';
export * from './RaceListHeader';

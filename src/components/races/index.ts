export * from './CatalogueRaceCard';
export * from './RaceCard';

/** A sponsored title with a word that is wider than a small phone's card. */
export const LONG_NAME =
  'Internationaler Großglockner-Hochalpenstraßenmarathon presented by Nationalparkverwaltung Hohe Tauern';

export const LONG_CITY = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch';
export const LONG_PRODUCT_NAME =
  'Hochleistungskohlenhydratkonzentrat Salted Watermelon with Electrolytes';

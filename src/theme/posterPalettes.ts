export interface PosterPalette {
  background: string;
  text: string;
  accent: string;
  /** The fill of the elevation profile. */
  terrain: string;
  route: string;
}

/** A poster looks the same in both themes. */
export const POSTER_PALETTES = {
  ember: {
    background: '#FF7A33',
    text: '#111111',
    accent: '#FF7A33',
    terrain: '#111111',
    route: '#111111',
  },
  night: {
    background: '#050505',
    text: '#F5F5F5',
    accent: '#FF7A33',
    terrain: '#1A1A1A',
    route: '#FFD600',
  },
  paper: {
    background: '#F4EFE6',
    text: '#111111',
    accent: '#B63F00',
    terrain: '#E4DBCB',
    route: '#F55500',
  },
} satisfies Record<string, PosterPalette>;

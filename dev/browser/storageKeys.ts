/** The `localStorage` keys of the browser entry. The browser tests read and write them too. */
export const STORAGE_KEYS = {
  apiUrl: 'taperline.apiUrl',
  token: 'taperline.token',
  purchaseOutcome: 'taperline.purchaseOutcome',
} as const;

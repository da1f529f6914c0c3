import { PURCHASE_OUTCOMES, type PurchaseOutcome } from '../common/localBilling';
import { STORAGE_KEYS } from './storageKeys';

/** The stored address lets one static export run against an API on any port. */
export const API_URL: string =
  localStorage.getItem(STORAGE_KEYS.apiUrl) ??
  process.env.EXPO_PUBLIC_API_URL ??
  'http://localhost:4000';

export function readPurchaseOutcome(): PurchaseOutcome {
  const storedValue = localStorage.getItem(STORAGE_KEYS.purchaseOutcome);
  return PURCHASE_OUTCOMES.find((outcome) => outcome === storedValue) ?? 'approve';
}

export function writePurchaseOutcome(outcome: PurchaseOutcome): void {
  localStorage.setItem(STORAGE_KEYS.purchaseOutcome, outcome);
}

export interface ProStatus {
  isPro: boolean;
  proExpiresAt: string | null;
}

/** The phone's store. A refusal resolves with `isPro: false`, and a failure rejects. */
export interface Billing {
  getStatus(): Promise<ProStatus>;
  purchase(): Promise<ProStatus>;
  restore(): Promise<ProStatus>;
}

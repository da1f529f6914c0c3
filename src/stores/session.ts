import type { Account } from '@taperline/domain/accounts';
import { create } from 'zustand';

export interface Session {
  token: string;
  account: Account;
  /** Aborted when the session ends. */
  signal: AbortSignal;
}

export type SessionEndReason = 'signedOut' | 'expired' | 'deleted';

interface SessionState {
  session: Session | null;
  endReason: SessionEndReason | null;
}

export const useSession = create<SessionState>(() => ({ session: null, endReason: null }));

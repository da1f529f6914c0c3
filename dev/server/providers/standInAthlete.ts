import { randomBytes, randomInt } from 'node:crypto';
import type { TrainingSession } from './trainingLog';

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
  expiresAtMs: number;
}

/** An account at a provider's stand-in. Tests change its fields to set up a situation. */
export class StandInAthlete {
  readonly id = randomInt(1_000_000, 1_000_000_000);
  /** The valid pairs, oldest first. Emptying it revokes the app's access. */
  tokenPairs: TokenPair[] = [];
  isRateLimited = false;

  constructor(
    public scope: string,
    public sessions: TrainingSession[],
  ) {}

  issueTokens(lifetimeSec: number): TokenPair {
    // Suunto's client reads the `user` claim of a JWT. The others treat the token as opaque.
    const claims = Buffer.from(JSON.stringify({ user: String(this.id) })).toString('base64url');
    const pair = {
      accessToken: `header.${claims}.${randomBytes(16).toString('hex')}`,
      refreshToken: randomBytes(20).toString('hex'),
      expiresAtMs: Date.now() + lifetimeSec * 1000,
    };
    this.tokenPairs.push(pair);
    return pair;
  }

  expireAccessTokens(): void {
    for (const pair of this.tokenPairs) pair.expiresAtMs = 0;
  }
}

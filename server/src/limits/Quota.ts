import { RateLimiterMemory } from 'rate-limiter-flexible';

import { ApiError } from '../http/ApiError';

const WINDOW_SECONDS = { hour: 3600, day: 86_400 };

/** Returns the unused part of a reservation to its quota. */
export type ReleaseReservation = (unusedAmount: number) => Promise<void>;

/** A fixed-window limit for each key, in this process's memory. */
export class Quota {
  private readonly limiter: RateLimiterMemory;
  private readonly errorMessage: string;

  constructor(limit: number, unit: string, window: keyof typeof WINDOW_SECONDS) {
    this.limiter = new RateLimiterMemory({ points: limit, duration: WINDOW_SECONDS[window] });
    this.errorMessage = `The limit of ${limit} ${unit} per ${window} is exceeded`;
  }

  /** Throws `rateLimited` and reserves nothing when `amount` exceeds the remaining quota. */
  async reserveAmount(key: string, amount: number): Promise<ReleaseReservation> {
    const { consumedPoints, msBeforeNext } = await this.limiter.penalty(key, amount);
    const windowEndTime = Date.now() + msBeforeNext;
    const releaseReservation: ReleaseReservation = async (unusedAmount) => {
      if (Date.now() < windowEndTime) await this.limiter.reward(key, unusedAmount);
    };
    if (consumedPoints <= this.limiter.points) return releaseReservation;

    await releaseReservation(amount);
    const retryAfterSeconds = Math.ceil(msBeforeNext / 1000);
    throw new ApiError('rateLimited', this.errorMessage, { retryAfterSeconds });
  }
}

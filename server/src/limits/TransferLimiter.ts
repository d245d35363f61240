import type { Request } from 'express';

import type { HttpConfig } from '../config/httpConfig';
import { getClientKey } from './getClientKey';
import { Quota, type ReleaseReservation } from './Quota';

const SERVER_KEY = 'server';

/** Bytes are reserved before a transfer, so concurrent requests cannot overshoot a limit. */
export class TransferLimiter {
  private readonly clientQuota: Quota;
  private readonly serverQuota: Quota;

  constructor(config: HttpConfig) {
    this.clientQuota = new Quota(config.SPEED_BYTES_PER_HOUR, 'bytes', 'hour');
    this.serverQuota = new Quota(config.SPEED_DAILY_BYTE_BUDGET, 'bytes for all clients', 'day');
  }

  async reserveBytes(request: Request, byteCount: number): Promise<ReleaseReservation> {
    const releaseClientBytes = await this.clientQuota.reserveAmount(
      getClientKey(request),
      byteCount,
    );
    try {
      const releaseServerBytes = await this.serverQuota.reserveAmount(SERVER_KEY, byteCount);
      return async (unusedBytes) => {
        await Promise.all([releaseClientBytes(unusedBytes), releaseServerBytes(unusedBytes)]);
      };
    } catch (error) {
      await releaseClientBytes(byteCount);
      throw error;
    }
  }
}

import type { IcmpClient } from '@/types/sockets';

/** SCAFFOLD */
export class FakeIcmp implements IcmpClient {
  async openSession() {
    return { ping: async () => ({ outcome: 'timeout' as const }), close: async () => {} };
  }
}

import type { SpeedApi } from '@/types/speedApi';

/** SCAFFOLD */
export class FakeSpeedApi implements SpeedApi {
  serverName = '';
}

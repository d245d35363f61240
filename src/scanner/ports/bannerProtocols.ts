import type { ScanPort } from '@/config/scan';
import type { BannerProtocol } from '@/scanner/protocols/BannerProtocol';
import { httpProtocol } from '@/scanner/protocols/http';
import { rtspProtocol } from '@/scanner/protocols/rtsp';
import { sshProtocol } from '@/scanner/protocols/ssh';
import { telnetProtocol } from '@/scanner/protocols/telnet';

/** Every other port is only connected to. Never add 9100: printers print any bytes received. */
export const BANNER_PROTOCOLS: Partial<Record<ScanPort, BannerProtocol>> = {
  22: sshProtocol,
  23: telnetProtocol,
  80: httpProtocol,
  554: rtspProtocol,
  5000: httpProtocol,
  8080: httpProtocol,
};

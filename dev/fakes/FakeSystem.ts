import type { SystemService, Unsubscribe } from '@/types/services';

export class FakeSystem implements SystemService {
  readonly appVersion = '1.0.0';
  readonly openedUrls: string[] = [];
  clipboardText: string | null = null;
  isDisplayKeptAwake = false;

  async copyText(text: string): Promise<void> {
    this.clipboardText = text;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  keepDisplayAwake(): Unsubscribe {
    this.isDisplayKeptAwake = true;
    return () => {
      this.isDisplayKeptAwake = false;
    };
  }
}

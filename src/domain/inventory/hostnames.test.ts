import { isGenericName } from './hostnames';

describe('isGenericName', () => {
  it.each([
    'iPhone',
    'iPhone-2',
    'Android',
    'localhost',
    'espressif',
    'raspberrypi',
    'Chromecast',
    'Pixel-7',
    'router',
    'fritz.box',
    'Galaxy-S21-Ultra',
    'MacBook-Pro',
    'SM-G991B',
    'wlan0',
    '_gateway',
    'dhcp-30',
  ])('is true for %s', (name) => {
    expect(isGenericName(name, [])).toBe(true);
  });

  it.each([
    'study-laptop',
    'printer-1',
    'nas',
    'Kitchen-iPad',
    'android-9f8e7d6c5b4a',
    'ESP-123456',
    'DESKTOP-4F7K2QA',
  ])('is false for %s', (name) => {
    expect(isGenericName(name, [])).toBe(false);
  });

  it('is true for the model that the host reports', () => {
    expect(isGenericName('wiim-amp', ['WiiM Amp'])).toBe(true);
  });
});

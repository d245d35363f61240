// Renders the icons and splash images from assets/images/mark.svg.
// Usage: npx tsx scripts/generateImages.ts
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

interface ImageSpec {
  fileName: string;
  sizePx: number;
  /** Width of the mark as a fraction of `sizePx`. */
  markScale: number;
  color: string;
  bulletColor?: string;
  /** Omit it for a transparent image. */
  background?: string;
}

const IMAGE_DIRECTORY = path.join(__dirname, '../assets/images');

const WHITE = '#FFFFFF';
const TEAL = '#08756F';
const LIGHT_MARK = { color: WHITE, bulletColor: '#8CF0E4' };
const DARK_MARK = { color: '#4FD1C5', bulletColor: '#EAF2F3' };

// Launchers and the Android splash screen crop their image to a circle.
const ADAPTIVE_ICON_SCALE = 0.46;
const SPLASH_SCALE = 0.7;

const IMAGE_SPECS: ImageSpec[] = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 0.66, background: TEAL, ...LIGHT_MARK },
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: ADAPTIVE_ICON_SCALE, ...LIGHT_MARK },
  { fileName: 'monochrome-icon.png', sizePx: 1024, markScale: ADAPTIVE_ICON_SCALE, color: WHITE },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 0.92, color: WHITE },
  { fileName: 'splash.png', sizePx: 1024, markScale: SPLASH_SCALE, ...LIGHT_MARK },
  { fileName: 'splash-dark.png', sizePx: 1024, markScale: SPLASH_SCALE, ...DARK_MARK },
];

function buildHtml(markSvg: string, spec: ImageSpec): string {
  return `<!doctype html>
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; }
      body { background: ${spec.background ?? 'transparent'}; }
      svg { width: ${spec.markScale * 100}vw; color: ${spec.color}; }
      svg { --bullet-color: ${spec.bulletColor ?? spec.color}; }
    </style>
    ${markSvg}`;
}

async function generateImages(): Promise<void> {
  const markSvg = readFileSync(path.join(IMAGE_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const spec of IMAGE_SPECS) {
      await page.setViewportSize({ width: spec.sizePx, height: spec.sizePx });
      await page.setContent(buildHtml(markSvg, spec));
      await page.screenshot({
        path: path.join(IMAGE_DIRECTORY, spec.fileName),
        omitBackground: spec.background === undefined,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateImages();

// Renders the app's PNG icons from assets/icons/mark.svg.
import palette from '@mathani/config/palette';
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LAUNCH_OPTIONS } from '../e2e/support/browser';

const ICON_DIRECTORY = path.resolve(__dirname, '../apps/mobile/assets/icons');
const ACCENT = palette.light.accent;

/** `markScale` is the mark's width as a fraction of `size`. */
const ICONS = [
  { fileName: 'icon.png', size: 1024, markScale: 0.8, background: ACCENT, radius: '0' },
  // Android may mask everything outside the central 66/108 of an adaptive icon.
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.56, background: 'none', radius: '0' },
  { fileName: 'splash-icon.png', size: 640, markScale: 0.82, background: ACCENT, radius: '50%' },
  { fileName: 'favicon.png', size: 96, markScale: 0.92, background: ACCENT, radius: '22%' },
];

async function renderIcons(): Promise<void> {
  const markSvg = readFileSync(path.join(ICON_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage();
  for (const { fileName, size, markScale, background, radius } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        div { position: fixed; inset: 0; display: grid; place-items: center }
        div { background: ${background}; border-radius: ${radius} }
        svg { width: ${size * markScale}px }
      </style>
      <div>${markSvg}</div>`);
    await page.screenshot({ path: path.join(ICON_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();

// Renders assets/mark.svg to the icon and splash PNG files in assets/images.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import { findChromium } from './find-chromium';

interface ImageVariant {
  name: string;
  /** CSS color of the mark. */
  color: string;
  /** CSS background of the canvas. */
  background: string;
  /** Size of the mark's view box relative to the canvas. */
  scale: number;
}

const CANVAS_SIZE = 1024;
const MINT = '#6AD79F';
const DEEP_GREEN = '#123D2B';
const GREEN_GRADIENT = `linear-gradient(#1B563C, ${DEEP_GREEN} 70%)`;
// A launcher shows the central 72 dp of a 108 dp layer, and guarantees only a 66 dp circle.
const ADAPTIVE_ICON_SCALE = 0.64;

const VARIANTS: ImageVariant[] = [
  { name: 'icon', color: MINT, background: GREEN_GRADIENT, scale: 1 },
  { name: 'icon-dark', color: MINT, background: 'transparent', scale: 1 },
  { name: 'icon-tinted', color: 'white', background: 'black', scale: 1 },
  { name: 'icon-foreground', color: MINT, background: 'transparent', scale: ADAPTIVE_ICON_SCALE },
  {
    name: 'icon-monochrome',
    color: 'white',
    background: 'transparent',
    scale: ADAPTIVE_ICON_SCALE,
  },
  { name: 'splash-light', color: DEEP_GREEN, background: 'transparent', scale: 1 },
  { name: 'splash-dark', color: MINT, background: 'transparent', scale: 1 },
];

async function renderImages(): Promise<void> {
  const markSvg = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
  for (const { name, color, background, scale } of VARIANTS) {
    await page.setContent(`
      <style>
        body { margin: 0; color: ${color}; background: ${background} }
        svg { display: block; scale: ${scale} }
      </style>
      ${markSvg}`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderImages();

import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const ASSETS_DIRECTORY = join(__dirname, '../../assets');
const CANVAS_SIZE = 1024;
const TILE_CORNER_RADIUS = 230;
const BRAND_COLOR = '#185f66';
const DARK_TILE_COLOR = '#1b3b3e';

// An Android launcher may crop an adaptive icon to a circle of 66 of its 108 units.
const ADAPTIVE_ICON_SCALE = 0.64;

interface ImageDefinition {
  fileName: string;
  masterName?: string;
  markScale?: number;
  pixelSize?: number;
  backgroundColor?: string;
  cornerRadius?: number;
}

// Android crops a splash image to a circle, so it is a circle on every platform.
const SPLASH_LAYOUT = { markScale: 0.86, cornerRadius: CANVAS_SIZE / 2 };

const IMAGES: ImageDefinition[] = [
  { fileName: 'icon.png', backgroundColor: BRAND_COLOR },
  { fileName: 'adaptive-icon.png', markScale: ADAPTIVE_ICON_SCALE },
  {
    fileName: 'adaptive-icon-monochrome.png',
    masterName: 'mark-monochrome.svg',
    markScale: ADAPTIVE_ICON_SCALE,
  },
  { fileName: 'splash-light.png', backgroundColor: BRAND_COLOR, ...SPLASH_LAYOUT },
  { fileName: 'splash-dark.png', backgroundColor: DARK_TILE_COLOR, ...SPLASH_LAYOUT },
  {
    fileName: 'favicon.png',
    backgroundColor: BRAND_COLOR,
    cornerRadius: TILE_CORNER_RADIUS,
    pixelSize: 96,
  },
];

function renderImage({
  masterName = 'mark.svg',
  markScale = 1,
  pixelSize = CANVAS_SIZE,
  backgroundColor = 'none',
  cornerRadius = 0,
}: ImageDefinition): Buffer {
  const master = readFileSync(join(__dirname, masterName), 'utf8');
  const margin = (CANVAS_SIZE * (1 - markScale)) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
      <rect width="100%" height="100%" rx="${cornerRadius}" fill="${backgroundColor}"/>
      <g transform="translate(${margin} ${margin}) scale(${markScale})">${master}</g>
    </svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: pixelSize } }).render().asPng();
}

for (const image of IMAGES) {
  writeFileSync(join(ASSETS_DIRECTORY, image.fileName), renderImage(image));
}

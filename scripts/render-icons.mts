// Draws the app icon, the adaptive icon and the splash image into assets/.
import { chromium } from '@playwright/test';
import { findChromium } from './find-chromium.mts';

const SIZE = 1024;
const STRIPE_COUNT = 5;

/** A canopy that widens towards its scalloped hem, over a shop window with two lines of text. */
function drawShopFront(stripeColor: string, alternateColor: string, scale: number): string {
  const stripes = Array.from({ length: STRIPE_COUNT }, (_, index) => {
    const topLeft = 262 + index * 100;
    const hemLeft = 172 + index * 136;
    const fill = index % 2 === 0 ? stripeColor : alternateColor;
    return `<path d="M${topLeft} 268h100L${hemLeft + 136} 470a68 68 0 0 1-136 0z" fill="${fill}"/>`;
  });
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    ${stripes.join('')}
    <rect x="240" y="232" width="544" height="44" rx="22" fill="${stripeColor}"/>
    <rect x="292" y="622" width="440" height="60" rx="30" fill="${stripeColor}"/>
    <rect x="372" y="724" width="280" height="60" rx="30" fill="${alternateColor}"/>
  </g>`;
}

function drawBackground(attributes: string): string {
  return `<linearGradient id="hero" x2="0.2" y2="1">
    <stop stop-color="#2750D8"/><stop offset="1" stop-color="#15329A"/>
  </linearGradient><rect ${attributes} fill="url(#hero)"/>`;
}

// Android masks adaptive and splash icons to the central two thirds.
const icons = {
  icon: drawBackground('width="1024" height="1024"') + drawShopFront('#FFFFFF', '#9DB5F7', 1),
  'adaptive-icon': drawShopFront('#FFFFFF', '#9DB5F7', 0.64),
  'monochrome-icon': drawShopFront('#FFFFFF', '#FFFFFF80', 0.64),
  'splash-icon':
    drawBackground('x="112" y="112" width="800" height="800" rx="240"') +
    drawShopFront('#FFFFFF', '#9DB5F7', 0.78),
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const [name, content] of Object.entries(icons)) {
  await page.setContent(
    `<body style="margin:0"><svg width="${SIZE}" height="${SIZE}">${content}</svg>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();

import sharp from 'sharp';
import { accentColors } from '../src/modules/appearance/accents.ts';

export interface Drawing {
  background: string;
  /** SVG elements on a 100 × 100 canvas. */
  shapes: string;
}

const drawShadow = (centerY: number, radius: number) =>
  `<ellipse cx="50" cy="${centerY}" rx="${radius}" ry="2.6" opacity=".16"/>`;

const drawLine = (path: string, color: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const drawCamera = (bodyColor: string, lensColor: string) => `
  <path d="M39 34l4-6h14l4 6z" fill="${bodyColor}"/>
  <rect x="25" y="33" width="50" height="37" rx="6" fill="${bodyColor}"/>
  <circle cx="50" cy="51" r="11" fill="${lensColor}"/>
  <circle cx="50" cy="51" r="5.5" fill="${bodyColor}"/>`;

const drawFrame = (picture: string) => `
  <rect x="23.5" y="28.5" width="56" height="47" rx="1" opacity=".16"/>
  <rect x="22" y="26" width="56" height="47" rx="1" fill="#3A2A20"/>
  <rect x="24" y="28" width="52" height="43" fill="#FBF8F2"/>
  <svg x="28" y="32" width="44" height="35" viewBox="0 0 44 35">${picture}</svg>`;

export const drawings = {
  bakeryLogo: {
    background: accentColors.terracotta,
    shapes: `
      <path d="M22 60c0-16 12-27 28-27s28 11 28 27c0 5-3 8-8 8H30c-5 0-8-3-8-8z" fill="#FFF"/>
      ${drawLine('M40 43l-4 10M52 42l-4 11M64 44l-4 9', accentColors.terracotta, 3.6)}`,
  },
  studioLogo: { background: accentColors.teal, shapes: drawCamera('#FFF', accentColors.teal) },
  loaf: {
    background: '#E9C9A0',
    shapes: `${drawShadow(71, 31)}
      <path d="M19 61c0-18 14-31 31-31s31 13 31 31c0 7-5 10-12 10H31c-7 0-12-3-12-10z" fill="#7E431B"/>
      <path d="M21 55c2-15 14-25 29-25s27 10 29 25c-5 11-53 11-58 0z" fill="#A9622A"/>
      <path d="M41 36q-10 7-9 18 7-7 9-18zM54 35q-11 9-9 22 8-9 9-22zM66 39q-9 7-8 18 7-7 8-18z" fill="#FBEBCD"/>`,
  },
  bun: {
    background: '#B9C7A5',
    shapes: `
      <circle cx="51" cy="52" r="26" opacity=".12"/><circle cx="50" cy="50" r="26" fill="#FBF8F2"/>
      <circle cx="50" cy="50" r="20" fill="#DDA05A"/>
      ${drawLine('M50 50a2.5 2.5 0 0 1 5 0 5.5 5.5 0 0 1-11 0 8.5 8.5 0 0 1 17 0 11.5 11.5 0 0 1-23 0 14.5 14.5 0 0 1 27-7', '#8B4A1E', 2.2)}
      ${drawLine('M42 39h.5M57 38h.5M64 55h.5M47 64h.5M35 47h.5M52 45h.5M57 61h.5M41 54h.5', '#FFF', 1.7)}`,
  },
  croissant: {
    background: '#A9C4D4',
    shapes: `${drawShadow(70, 31)}
      <g stroke="#9A5A22" stroke-width="1" stroke-linejoin="round">
        <path d="M25 48q-9 9-6 19 2 3 6 1l12-8zM75 48q9 9 6 19-2 3-6 1l-12-8z" fill="#C57C31"/>
        <path d="M41 36q-12 1-17 12 3 10 13 15l9-3zM59 36q12 1 17 12-3 10-13 15l-9-3z" fill="#DB9641"/>
        <path d="M38 35q12-7 24 0-1 17-6 27-6 2-12 0-5-10-6-27z" fill="#EDB25C"/>
      </g>`,
  },
  cake: {
    background: '#E7B9B4',
    shapes: `${drawShadow(75, 18)}
      <path d="M46 67h8l5 8H41z" fill="#E9E2D6"/><rect x="22" y="64" width="56" height="3.5" rx="1.7" fill="#FFF"/>
      <rect x="28" y="38" width="44" height="26" rx="3" fill="#6B3A22"/>
      <path d="M28 53h44v3H28z" fill="#F3D9B1"/>
      <path d="M28 40q0-4 4-4h36q4 0 4 4v4a4.4 4.4 0 0 1-8.8 0 4.4 3 0 0 1-8.8 0 4.4 5.5 0 0 1-8.8 0 4.4 3 0 0 1-8.8 0 4.4 4.4 0 0 1-8.8 0z" fill="#FFF8EC"/>
      ${drawLine('M39 33.500h.1M50 33.500h.1M61 33.500h.1', '#B0225F', 6)}`,
  },
  mixingBowl: {
    background: '#7C8C5C',
    shapes: `${drawShadow(73, 20)}
      ${drawLine('M57 48l14-19', '#E2B57C', 3.2)}
      <ellipse cx="71" cy="29" rx="3.5" ry="5.5" transform="rotate(36 71 29)" fill="#E2B57C"/>
      <path d="M31 48q3-13 16-13t17 13z" fill="#F6E2BC"/>
      <path d="M25 47h50q-1 17-14 23v3H39v-3Q26 64 25 47z" fill="#FBF8F2"/>
      <path d="M26.2 54h47.600l-1.3 3.500h-45z" fill="${accentColors.terracotta}"/>`,
  },
  portrait: {
    background: '#C9B8A6',
    shapes: drawFrame(`
      <rect width="44" height="35" fill="#27504C"/><circle cx="22" cy="15" r="13" fill="#376A64"/>
      <path d="M9 35q1-11 13-11t13 11z" fill="#E0A23C"/><circle cx="22" cy="13" r="8" fill="#2A1B14"/>
      <path d="M20 20h4v5q-2 2-4 0z" fill="#B87B55"/><ellipse cx="22" cy="15.5" rx="5.3" ry="6.2" fill="#CE9168"/>`),
  },
  camera: { background: '#D9A441', shapes: drawShadow(71, 28) + drawCamera('#232A2B', '#9CC9C4') },
  landscape: {
    background: '#9DB4B8',
    shapes: drawFrame(`
      <rect width="44" height="35" fill="#F3CDA5"/><circle cx="32" cy="11" r="4.5" fill="#FFF6E4"/>
      <path d="M0 24L13 9l11 13 7-6 13 11v8H0z" fill="#6C8794"/>
      <path d="M0 28q12-6 23-1t21-1v9H0z" fill="#27504C"/>`),
  },
} satisfies Record<string, Drawing>;

/** Returns a PNG, as the app would upload it. */
export function renderDrawing({ background, shapes }: Drawing): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${background}"/>${shapes}
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

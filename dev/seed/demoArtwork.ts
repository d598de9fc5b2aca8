// ─── demoArtwork ─────────────────────────────────────────────────────────────
// The pictures of the demo files, as SVG.

import { range } from 'es-toolkit';

export interface Artwork {
  width: number;
  height: number;
  svg: Buffer;
}

function createArtwork(width: number, height: number, colors: string[], shapes: string[]): Artwork {
  const stops = colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif">
    <linearGradient id="fill" x2="0.3" y2="1">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" fill="url(#fill)"/>${shapes.join('')}</svg>`;
  return { width, height, svg: Buffer.from(svg) };
}

export function drawHarbour(skyColors: string[], seaColor: string): Artwork {
  return createArtwork(1200, 800, skyColors, [
    '<circle cx="820" cy="430" r="110" fill="#fff7d6"/>',
    `<path d="M0 540 L170 400 L300 480 L420 430 L600 540 H1200 V800 H0Z" fill="${seaColor}"/>`,
    ...range(5).map(
      (row) =>
        `<rect x="${730 + row * 14}" y="${565 + row * 34}" width="${180 - row * 28}" height="8" rx="4" fill="#fff7d6" opacity="0.6"/>`,
    ),
    '<path d="M520 250 V600 H350Z M540 320 V600 H650Z M360 620 H660 L610 675 H405Z" fill="white"/>',
  ]);
}

/** Three phone screens that appear in sequence as `progress` goes from 0 to 1. */
export function drawOnboardingFrame(progress: number): Artwork {
  const screens = ['Sign in', 'Join', 'Say hello'].map(
    (
      label,
      index,
    ) => `<g transform="translate(${70 + index * 180} 50)" opacity="${Math.max(0.3, progress * 4 - index + 1)}">
      <rect width="140" height="252" rx="22" fill="white"/><circle cx="70" cy="70" r="30" fill="#1E9CF0"/>
      <text x="70" y="80" font-size="28" text-anchor="middle" fill="white">${index + 1}</text>
      <text x="70" y="186" font-size="18" text-anchor="middle" fill="#1a2840">${label}</text>
      <rect x="20" y="204" width="100" height="26" rx="13" fill="#0a72c4"/></g>`,
  );
  return createArtwork(
    640,
    352,
    ['#1E9CF0', '#312e81'],
    [...screens, `<rect y="344" width="${progress * 640}" height="8" fill="#f59e0b"/>`],
  );
}

export function drawDocumentPage(title: string, lines: string[]): Artwork {
  return createArtwork(
    840,
    1188,
    ['white', 'white'],
    [
      `<rect width="840" height="280" fill="#0a72c4"/><text x="70" y="170" font-size="64" fill="white">${title}</text>`,
      ...lines.map(
        (line, index) => `<text x="70" y="${400 + index * 70}" font-size="30" fill="#1a2840">${line}</text>`,
      ),
    ],
  );
}

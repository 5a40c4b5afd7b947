import { range } from 'es-toolkit';

const WIDTH = 1500;
const HEIGHT = 1000;

/** A pseudorandom number in 0..1 that depends only on `seed`. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * seed * 0.37 + seed * 91.7) * 5371) % 1;
}

function repeatShape(
  count: number,
  drawShape: (index: number) => string,
): string {
  return range(count).map(drawShape).join('');
}

function defineGradient(id: string, colors: string[]): string {
  const stops = repeatShape(
    colors.length,
    index =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${colors[index]}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops}</linearGradient>`;
}

/** `layers` are SVG fragments, from back to front. */
export function drawImage(...layers: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">${layers.join('')}</svg>`;
}

/** A vertical gradient from `top` to the bottom edge, for sky or water. */
export function drawGradient(top: number, ...colors: string[]): string {
  return `${defineGradient(`band${top}`, colors)}<rect y="${top}" width="${WIDTH}" height="${HEIGHT - top}" fill="url(#band${top})"/>`;
}

export function drawSun(
  x: number,
  y: number,
  radius: number,
  color: string,
): string {
  return `<radialGradient id="glow"><stop stop-color="${color}" stop-opacity=".7"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>
    <circle cx="${x}" cy="${y}" r="${radius * 4}" fill="url(#glow)"/><circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

/** `octaveCount` is 1 for smooth dunes and 5 for rugged peaks. */
export function drawRidge(
  baseY: number,
  amplitude: number,
  octaveCount: number,
  ...colors: string[]
): string {
  const points = range(0, WIDTH + 1, 6).map(x => {
    let y = baseY;
    for (const octave of range(octaveCount)) {
      const frequency = 2.13 ** octave;
      y +=
        (Math.sin((x / 190) * frequency + baseY * (octave + 1)) * amplitude) /
        frequency;
    }
    return `${x},${y.toFixed(1)}`;
  });
  return `${defineGradient(`ridge${baseY}`, colors)}<path d="M0,${HEIGHT} L${points.join(' ')} V${HEIGHT}Z" fill="url(#ridge${baseY})"/>`;
}

/** Dots scattered between `top` and `bottom`, for stars, snow or flowers. */
export function drawDots(
  top: number,
  bottom: number,
  maxRadius: number,
  color: string,
): string {
  return repeatShape(150, index => {
    const seed = index + top;
    const x = Math.round(getNoise(seed) * WIDTH);
    const y = Math.round(top + getNoise(seed + 0.3) * (bottom - top));
    const radius = maxRadius * (0.3 + getNoise(seed + 0.6) * 0.7);
    return `<circle cx="${x}" cy="${y}" r="${radius.toFixed(1)}" fill="${color}" opacity=".85"/>`;
  });
}

export function drawPines(
  baseY: number,
  maxHeight: number,
  color: string,
): string {
  return repeatShape(34, index => {
    const x = Math.round(index * 45 + getNoise(index + baseY) * 36);
    const scale = (maxHeight / 100) * (0.45 + getNoise(x) * 0.55);
    return `<path transform="translate(${x} ${baseY}) scale(${scale.toFixed(2)})" d="M0-100 9-74 4-75 15-49 8-51 20-24 12-26 26 2H-26L-12-26-20-24-8-51-15-49-4-75-9-74Z" fill="${color}"/>`;
  });
}

/** The reflection of a sun at `centerX` on water that starts at `top`. */
export function drawReflection(
  centerX: number,
  top: number,
  color: string,
): string {
  return repeatShape(22, index => {
    const x = Math.round(centerX + (getNoise(index) - 0.5) * index * 9);
    const radius = Math.round(40 + getNoise(index + top) * (50 + index * 6));
    return `<ellipse cx="${x}" cy="${top + 10 + index * 16}" rx="${radius}" ry="3" fill="${color}" opacity="${1 - index / 25}"/>`;
  });
}

export function drawVolcano(...colors: string[]): string {
  return `${defineGradient('volcano', colors)}<path d="M90 760Q520 610 690 310L730 318 765 306 812 314Q980 610 1410 760Z" fill="url(#volcano)"/>
    <path d="M690 310 730 318 765 306 812 314Q852 384 912 446L850 422 846 474 790 428 752 490 716 426 660 468 656 420 590 444Q650 380 690 310Z" fill="#FFF7F5"/>`;
}

export function drawTorii(color: string): string {
  return `<path d="M490 370Q750 415 1010 370L992 428Q750 452 508 428ZM540 490H960V520H540ZM612 430H650L636 800H588ZM850 430H888L912 800H864ZM734 430H766V495H734Z" fill="${color}"/>
    <path d="M588 806H636L642 960H602ZM864 806H912L898 960H858Z" fill="${color}" opacity=".25"/>`;
}

export function drawSailboat(x: number, y: number, color: string): string {
  return `<path transform="translate(${x} ${y})" d="M-90 0H96L66 28H-68ZM0-10V-230Q70-120 84-10ZM-10-10V-190L-84-10Z" fill="${color}"/>`;
}

export function drawBalloon(
  x: number,
  y: number,
  scale: number,
  color: string,
): string {
  const envelope = 'M-18 110C-150-10-80-100 0-100S150-10 18 110Z';
  return `<g transform="translate(${x} ${y}) scale(${scale})" fill="${color}"><path d="${envelope}"/>
    <path d="${envelope}" transform="scale(.62 1)" fill="#FFF4E0"/><path d="${envelope}" transform="scale(.24 1)"/>
    <path d="M-16 110H-14L-9 132H9L14 110H16L10 152H-10Z" fill="#5A3A35"/></g>`;
}

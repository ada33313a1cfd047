// Draws the icons and splash images. From the project's root: npm run generate:icons
import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { DARK, LIGHT, type Palette } from '@/components/theme/tokens';
import { times } from '@/lib/lists';
import { sum } from '@/lib/numbers';

/** The limping bar that gives the app its name. */
const GROUPS = [2, 2, 3];

const BEAT = { width: 12, gap: 1.5, radius: 4.5 };
const GROUP_GAP = 4.5;
const HEIGHT = { action: 84, normalBeat: 56, softBeat: 28 };
const WIDTH = sum(GROUPS) * (BEAT.width + BEAT.gap) - BEAT.gap + (GROUPS.length - 1) * GROUP_GAP;

type Inks = Pick<Palette, keyof typeof HEIGHT>;

interface Picture {
  readonly pixels: number;
  /** The share of the picture's width that the bar takes. */
  readonly share: number;
  readonly inks: Inks;
  /** Without it, the bar stands on nothing. `rounding` is a share of the width. */
  readonly tile?: { readonly rounding: number };
}

/** Keeps the corners in the circle, 66 of 108 wide, that Android's launchers never crop. */
const ADAPTIVE_SHARE = 0.42;
const WHITE: Inks = { action: 'white', normalBeat: 'white', softBeat: 'white' };

const PICTURES: Readonly<Record<string, Picture>> = {
  icon: { pixels: 1024, share: 0.7, inks: DARK, tile: { rounding: 0 } },
  'icon-adaptive': { pixels: 1024, share: ADAPTIVE_SHARE, inks: DARK },
  'icon-monochrome': { pixels: 1024, share: ADAPTIVE_SHARE, inks: WHITE },
  // Android shows a splash image through a circle two thirds as wide.
  'splash-light': { pixels: 1024, share: 0.5, inks: LIGHT },
  'splash-dark': { pixels: 1024, share: 0.5, inks: DARK },
  favicon: { pixels: 192, share: 0.82, inks: DARK, tile: { rounding: 0.18 } },
};

function drawBar(inks: Inks): string {
  const beats = GROUPS.flatMap((size, group) => {
    const head: keyof Inks = group === 0 ? 'action' : 'normalBeat';
    return times(size, (beat) => ({ group, ink: beat === 0 ? head : ('softBeat' as const) }));
  });
  const shapes = beats.map(({ group, ink }, index) => {
    const x = index * (BEAT.width + BEAT.gap) + group * GROUP_GAP - WIDTH / 2;
    const y = HEIGHT.action / 2 - HEIGHT[ink];
    return `<rect x="${x}" y="${y}" width="${BEAT.width}" height="${HEIGHT[ink]}"
      rx="${BEAT.radius}" fill="${inks[ink]}"/>`;
  });
  return shapes.join('');
}

function draw({ pixels, share, inks, tile }: Picture): string {
  const ground = tile
    ? `<rect width="100%" height="100%" rx="${tile.rounding * pixels}" fill="${DARK.background}"/>`
    : '';
  const placement = `translate(${pixels / 2} ${pixels / 2}) scale(${(pixels * share) / WIDTH})`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}">
    ${ground}<g transform="${placement}">${drawBar(inks)}</g>
  </svg>`;
}

for (const [name, picture] of Object.entries(PICTURES)) {
  writeFileSync(`assets/images/${name}.png`, new Resvg(draw(picture)).render().asPng());
}

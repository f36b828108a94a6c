import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { LIGHT_COLORS } from '@/theme/colors';

import { launchChromium } from './node/launchChromium';
import { runCommand } from './node/runCommand';

const ASSETS_DIRECTORY = path.join(__dirname, '../mobile/assets');

const ICONS = [
  { name: 'icon', sizePx: 1_024, logoPct: 66, css: `background: ${LIGHT_COLORS.primary}` },
  // Android's launchers may crop all but a central circle that is 61% as wide as the image.
  { name: 'adaptive-icon', sizePx: 1_024, logoPct: 46, css: '' },
  { name: 'monochrome-icon', sizePx: 1_024, logoPct: 42, css: '' },
  { name: 'notification-icon', sizePx: 96, logoPct: 92, css: '' },
  {
    name: 'splash-icon',
    sizePx: 512,
    logoPct: 66,
    css: `background: ${LIGHT_COLORS.primary}; border-radius: 24%`,
  },
];

/** Renders each PNG in mobile/assets from logo.svg. */
async function main(): Promise<void> {
  const logo = await readFile(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await launchChromium();
  try {
    for (const { name, sizePx, logoPct, css } of ICONS) {
      const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
      await page.setContent(`
        <style>
          div { position: fixed; inset: 0; display: grid; place-items: center; ${css} }
          svg { width: ${logoPct}% }
        </style>
        <div>${logo}</div>`);
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, `${name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

runCommand(main);

import { createInstance } from 'i18next';
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { getTranslation } from '../../../src/i18n/resources';
import { openApp } from './phone';

const SCENE_DIRECTORY = join(__dirname, '../scenes');

/**
 * Every screen and state. Each file in `scenes/` exports `scenes`, which maps a name to
 * the options of `openApp` and an optional `prepareScene(page, t)`.
 */
export const SCENES = readdirSync(SCENE_DIRECTORY).flatMap(fileName =>
  Object.entries(require(join(SCENE_DIRECTORY, fileName)).scenes).map(
    ([name, scene]) => ({
      name: `${basename(fileName, '.ts')}/${name}`,
      scene,
    }),
  ),
);

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  landscape: { width: 844, height: 390 },
};

const LAYOUT_FRAME_COUNT = 4;
const ANIMATION_MS = 400;

export function createTranslator(language) {
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation: getTranslation(language) } },
    interpolation: { escapeValue: false },
  });
}

export async function openScene(page, { prepareScene, ...options }, language) {
  // Disables screen transitions, during which a tap can miss its moving target.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { ...options, lang: language });
  await prepareScene?.(page, await createTranslator(language));
}

export async function resizeViewport(page, viewport) {
  await page.setViewportSize(viewport);
  // Frames, not milliseconds: onLayout and the render after it take longer on a busy machine.
  await page.evaluate(async frameCount => {
    for (let frame = 0; frame < frameCount; frame += 1) {
      await document.body.animate([], 1).finished;
    }
  }, LAYOUT_FRAME_COUNT);
  await page.waitForTimeout(ANIMATION_MS);
}

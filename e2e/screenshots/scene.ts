import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '@/i18n';
import type { AppData } from '@/lib/domain/app-data';
import type { Language } from '@/lib/domain/settings-schema';
import { createSampleData } from '@dev/sample-data';

import { expect, openApp, test, TODAY } from '../fixtures';
import { findAccessibilityProblems } from './accessibility';
import { applyTextScale } from './text-scale';

const VARIANTS = [
  { language: 'en', colorScheme: 'light', width: 390, textScale: 1 },
  { language: 'ja', colorScheme: 'dark', width: 430, textScale: 1 },
  { language: 'ko', colorScheme: 'light', width: 320, textScale: 1 },
  { language: 'en', colorScheme: 'dark', width: 320, textScale: 2 },
] as const;

const TRANSITION_MS = 600;

type SceneTools = { page: Page; t: TFunction; language: Language };

type Scene = {
  path?: string;
  now?: string;
  /** Receives the sample data. Without it the scene shows the sample data unchanged. */
  createData?: (sampleData: AppData) => AppData | undefined;
  /** Brings the page into the state to capture. */
  prepare?: (tools: SceneTools) => Promise<unknown>;
  /** A taller viewport shows a whole scrolling page. */
  height?: number;
};

/** Writes `screenshots/<name>/<variant>.png` for each variant, and checks its controls. */
export function defineScene(name: string, scene: Scene) {
  for (const { language, colorScheme, width, textScale } of VARIANTS) {
    const variantName = `${language}-${colorScheme}-${width}${textScale > 1 ? '-large' : ''}`;

    test.describe(() => {
      const viewport = { width, height: scene.height ?? 844 };
      test.use({ locale: language, colorScheme, viewport, deviceScaleFactor: 2 });

      test(`${name} ${variantName}`, async ({ page }) => {
        const sampleData = createSampleData(TODAY, language);
        const data = scene.createData ? scene.createData(sampleData) : sampleData;
        await openApp(page, { ...scene, data });
        await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
        await scene.prepare?.({ page, t: i18n.getFixedT(language), language });
        await page.waitForTimeout(TRANSITION_MS);
        if (textScale > 1) {
          await applyTextScale(page, textScale);
          await page.waitForTimeout(TRANSITION_MS);
        }
        await page.screenshot({ path: `screenshots/${name}/${variantName}.png` });

        expect(await findAccessibilityProblems(page)).toEqual([]);
      });
    });
  }
}

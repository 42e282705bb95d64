import type { Page } from '@playwright/test';

type Fiber = { memoizedProps?: { maxFontSizeMultiplier?: number }; return?: Fiber };

/**
 * Imitates the phone's text size setting, which react-native-web lacks. The DOM does not carry
 * `maxFontSizeMultiplier`, so it is read from the React element that rendered each node.
 */
export async function applyTextScale(page: Page, textScale: number) {
  await page.evaluate((scale) => {
    const nodes = document.querySelectorAll<HTMLElement>(
      '[dir="auto"], [dir="auto"] span, input, textarea',
    );
    const sizes = [...nodes].map((node) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(node);
      return { node, fontFamily, fontSize, lineHeight };
    });

    for (const { node, fontFamily, fontSize, lineHeight } of sizes) {
      if (!fontFamily.includes('Pretendard')) continue;
      let fiber: Fiber | undefined = Object.entries(node).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      const factor = Math.min(scale, fiber?.memoizedProps?.maxFontSizeMultiplier ?? scale);
      node.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      node.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, textScale);
}

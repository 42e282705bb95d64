import type { Page } from '@playwright/test';

import { MIN_TARGET_SIZE } from '@/theme/tokens';

const CONTROL_SELECTOR = '[tabindex="0"], button, a, input, textarea';

/** Lists the controls of the current page that lack a role or a label, or are too small. */
export function findAccessibilityProblems(page: Page): Promise<string[]> {
  return page.evaluate(
    ([selector, minSize]) =>
      [...document.querySelectorAll<HTMLElement>(selector)]
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
        // A modal's focus trap is an empty element.
        .filter((control) => control.offsetHeight > 0)
        .flatMap((control) => {
          const label = control.getAttribute('aria-label');
          const hasRole = control.hasAttribute('role') || control.matches('input, textarea');
          const { offsetWidth: width, offsetHeight: height } = control;
          const name = label ?? control.textContent;
          return [
            !label && `"${name}" has no label.`,
            !hasRole && `"${name}" has no role.`,
            Math.min(width, height) < minSize && `"${name}" is ${width} × ${height} dp.`,
          ].filter((problem) => problem !== false);
        }),
    [CONTROL_SELECTOR, MIN_TARGET_SIZE] as const,
  );
}

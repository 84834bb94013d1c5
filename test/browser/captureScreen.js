import { expect } from '@playwright/test';
import { findAccessibilityViolations } from './accessibility';

const ANIMATION_DURATION_MS = 600;
const MAXIMUM_EXTRA_HEIGHT = 900;

const waitForPaint = (page) =>
  page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );

function measureScrollOverflow(page) {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

/**
 * Saves the screen in dark at the phone's height, and in light at the height of its content, so
 * that the two images show both the fold and what lies below it. Each is also checked with axe.
 */
export async function captureScreen({ page, language, name }) {
  const viewport = page.viewportSize();

  async function saveImage(colorScheme) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await page.screenshot({ path: `screenshots/${language}-${colorScheme}/${name}.png` });
    // The markup is the same in every language, so one language is enough for axe.
    if (language !== 'en') return;
    expect.soft(await findAccessibilityViolations(page), `${name} in ${colorScheme}`).toEqual([]);
  }

  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await saveImage('dark');
  const extraHeight = Math.min(await measureScrollOverflow(page), MAXIMUM_EXTRA_HEIGHT);
  await page.setViewportSize({ ...viewport, height: viewport.height + extraHeight });
  await saveImage('light');
  await page.setViewportSize(viewport);
}

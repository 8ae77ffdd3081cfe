import { join } from 'node:path';

import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { test } from './fixtures';
import type { Fixtures, PhoneOptions } from './fixtures';

/** Longer than the app's transitions, which Playwright cannot see, and the delay of "Acknowledge". */
const ANIMATION_SETTLE_MS = 1100;

export type StateContext = Omit<Fixtures, 'secondPhone'> & Pick<PhoneOptions, 'names'>;

/**
 * Declares one state of one screen. `arrangeState` drives the app into it and waits for it to show.
 * The test then checks it with axe-core, and `npm run screenshots` also takes its picture.
 */
export function testState(name: string, arrangeState: (context: StateContext) => Promise<void>) {
  test(`${name} has no serious accessibility violation`, async ({
    backend,
    family,
    names,
    phone,
    t,
    screenshotDirectory,
  }, { project }) => {
    await arrangeState({ backend, family, names, phone, t });
    await phone.page.waitForTimeout(ANIMATION_SETTLE_MS);

    if (screenshotDirectory) {
      await writeScreenshots(phone.page, join(screenshotDirectory, project.name, name));
    }
    expect(await findSeriousViolations(phone.page)).toEqual([]);
  });
}

/** Writes a second picture, scrolled to the end, of a screen whose content overflows. */
async function writeScreenshots(page: Page, basePath: string) {
  await page.evaluate(resetClippedScrolling);
  await page.screenshot({ path: `${basePath}.png` });
  const hasScrolled = await page.evaluate(scrollToEnd);
  if (hasScrolled) await page.screenshot({ path: `${basePath}-scrolled.png` });
}

/** To click in a moving sheet, Playwright scrolls views that a user cannot scroll. */
function resetClippedScrolling() {
  for (const element of document.querySelectorAll('div')) {
    if (getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
  }
}

function scrollToEnd() {
  const minOverflow = 24;
  let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.7);
  while (element && getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
  if (!element || element.scrollHeight - element.clientHeight - element.scrollTop < minOverflow)
    return false;
  element.scrollTop = element.scrollHeight;
  return true;
}

async function findSeriousViolations(page: Page) {
  // axe would count an avatar's decorative initial as part of its button's visible label.
  await page.addStyleTag({ content: 'button [aria-hidden="true"] { visibility: hidden }' });
  await page.evaluate(axe.source);
  // A phone scrolls by touch, so its scroll views need no keyboard focus.
  const options = { rules: { 'scrollable-region-focusable': { enabled: false } } };
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run(${JSON.stringify(options)})`);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary!}`));
}

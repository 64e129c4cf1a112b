import { source as axeSource, type AxeResults } from 'axe-core';
import type { Page } from 'playwright-core';

const MIN_TARGET_SIZE = 44;

// The other WCAG rules concern web documents (titles, landmarks, tab order), not phone screens.
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

const CONTROL_SELECTOR = ['button', 'link', 'tab', 'checkbox', 'radio']
  .map((role) => `[role=${role}]`)
  .join(',');

/** Checks the visible screen's labels and text contrast. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(axeSource);
  const { violations } = await page.evaluate<AxeResults>(
    `axe.run({ runOnly: ${JSON.stringify(AXE_RULES)}, resultTypes: ['violations'] })`,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => {
      const element = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 120);
      return `${id}: ${element} ${any[0]?.message.slice(0, 160) ?? ''}`;
    }),
  );
}

export function findSmallTargets(page: Page): Promise<string[]> {
  return page.$$eval(
    CONTROL_SELECTOR,
    (controls, minSize) =>
      (controls as HTMLElement[])
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        // WCAG exempts a link inside a sentence.
        .filter((control) => getComputedStyle(control).display !== 'inline')
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(
          (control) =>
            `target-size: "${control.ariaLabel ?? control.innerText}" is ${control.offsetWidth} x ${control.offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
}

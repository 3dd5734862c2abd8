import type { Page } from '@playwright/test';

/** Emulates the system's text size, which react-native-web fixes at a `fontScale` of 1. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.route(/index-\w+\.js$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`),
    });
  });
  await page.addInitScript((scale) => {
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      const scaledRule = rule.replace(
        /(font-size|line-height):([\d.]+)px/g,
        (_, property, size) => `${property}:${size * scale}px`,
      );
      return insertRule.call(this, scaledRule, index);
    };
  }, fontScale);
}

/** Text that a non-scrolling ancestor clips, or that lies beyond the side of the screen. */
export function findClippedText(page: Page) {
  return page.locator('[dir=auto]:visible:not([aria-hidden=true] *)').evaluateAll((elements) => {
    function isClipped(element: Element) {
      const box = element.getBoundingClientRect();
      let [scrollsX, scrollsY] = [false, false];
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        const bounds = parent.getBoundingClientRect();
        if (
          !scrollsX &&
          overflowX === 'hidden' &&
          (box.left < bounds.left - 1 || box.right > bounds.right + 1)
        )
          return true;
        if (
          !scrollsY &&
          overflowY === 'hidden' &&
          (box.top < bounds.top - 1 || box.bottom > bounds.bottom + 1)
        )
          return true;
        scrollsX ||= overflowX === 'auto';
        scrollsY ||= overflowY === 'auto';
      }
      // A header's title and a row's long lines end in an ellipsis by design.
      const { textOverflow } = getComputedStyle(element);
      if (textOverflow === 'ellipsis') return false;
      return (
        element.scrollWidth > element.clientWidth + 1 ||
        element.scrollHeight > element.clientHeight + 4
      );
    }
    return elements.filter(isClipped).map((element) => `"${element.textContent}" is clipped`);
  });
}

export function findSmallTargets(page: Page) {
  return page
    .locator(
      ':is(button, [role=link], [role=checkbox], [role=radio], [role=searchbox], textarea):visible',
    )
    .evaluateAll((elements) =>
      elements
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 44)
        .map(
          (element) => `"${element.ariaLabel ?? element.textContent}" is smaller than 44 points`,
        ),
    );
}

const STABLE_FRAME_COUNT = 8;
const MAX_FRAME_COUNT = 120;
const TEXT_TIMEOUT_MS = 10_000;

/** Collapses whitespace, including non-breaking spaces, as Testing Library does. */
function normalizeSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function isTextRendered(expectedText: string | RegExp): boolean {
  return [...document.querySelectorAll('body *')]
    .map((element) => normalizeSpaces(element.textContent))
    .some((text) =>
      typeof expectedText === 'string'
        ? text === normalizeSpaces(expectedText)
        : expectedText.test(text),
    );
}

export async function waitForText(expectedText: string | RegExp): Promise<void> {
  const deadlineMs = performance.now() + TEXT_TIMEOUT_MS;
  do {
    if (performance.now() > deadlineMs) {
      throw new Error(`expectedText ${expectedText} did not appear in ${TEXT_TIMEOUT_MS} ms`);
    }
    await new Promise(requestAnimationFrame);
  } while (!isTextRendered(expectedText));
}

/** Resolves once layout effects and sheet animations have stopped changing the document. */
export async function waitForStableDom(): Promise<void> {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frame = 0; frame < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT; frame++) {
    await new Promise(requestAnimationFrame);
    stableFrameCount += 1;
  }
  observer.disconnect();
}

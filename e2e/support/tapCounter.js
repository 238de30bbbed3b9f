/** Starts counting the taps on `page`. Resolves to an async function that returns the count so far. */
export async function startTapCounter(page) {
    await page.evaluate(() => {
        window.tapCount = 0;
        window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
    });
    return () => page.evaluate(() => window.tapCount);
}

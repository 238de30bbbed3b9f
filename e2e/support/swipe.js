import { isRightToLeft } from '../../src/i18n';

const SWIPE_DISTANCE = 150;

/** Drags `row` against the reading direction with a finger, and returns the function that lifts it. */
export async function startSwipe(page, row) {
    await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const { x, y, width, height } = await row.boundingBox();
    const session = await page.context().newCDPSession(page);
    const sign = isRightToLeft() ? 1 : -1;
    for (let distance = 0; distance <= SWIPE_DISTANCE; distance += 15) {
        await session.send('Input.dispatchTouchEvent', {
            type: distance === 0 ? 'touchStart' : 'touchMove',
            touchPoints: [{ x: x + width / 2 + sign * distance, y: y + height / 2 }],
        });
    }
    return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

import { createStore } from 'zustand/vanilla';

import { getWidgetContent } from '../../src/widgets/widgetContent';

/** Stands in for src/services/widget.js. `store` holds the last `{ snapshot }`. */
export function createFakeWidget() {
    const store = createStore(() => ({ snapshot: null }));
    return {
        async update(snapshot) {
            store.setState({ snapshot });
        },

        // The rest is for tests and the preview.
        store,
        /** Returns what the home screen shows at `now`, or `null` before the first update. */
        getContent(now = new Date()) {
            const { snapshot } = store.getState();
            return snapshot && getWidgetContent(snapshot, now);
        },
    };
}

import { act, fireEvent, screen } from '@testing-library/react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { buildClockIn, buildShift } from '../../../../dev/testing/factories';
import { advanceTime, openTab, press } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { addDaysToDate } from '../../../domain/dates';
import { t } from '../../../i18n';

const ROW_LABEL = /^(Morning|Evening) · /;

async function openLog(options = { clockIns: [buildClockIn()] }) {
    const app = await renderApp(options);
    await openTab(t('common.tabs.Attendance'));
    return app;
}

function listRowLabels() {
    return screen.queryAllByLabelText(ROW_LABEL).map((row) => row.props['aria-label'] ?? row.props.accessibilityLabel);
}

async function dispatchEvent(element, eventName, ...eventData) {
    await act(async () => fireEvent(element, eventName, ...eventData));
    await advanceTime();
}

test('shows the empty state without clock-ins', async () => {
    await openLog({});

    expect(screen.getByText('No clock-ins yet')).toBeOnTheScreen();
});

test('lists the newest first, and names the shift that a morning ended', async () => {
    await openLog({
        shifts: [buildShift({ date: '2027-03-08', type: 'night' })],
        clockIns: [
            buildClockIn({ date: '2026-12-30' }),
            buildClockIn({ date: '2027-03-08', slot: 'evening', time: '19:48' }),
            buildClockIn({ date: '2027-03-09', time: '08:04' }),
        ],
    });

    expect(listRowLabels()).toEqual([
        'Morning · 08:04, Yesterday · end of Night shift',
        'Evening · 19:48, Mon 8 Mar',
        'Morning · 08:00, 30 Dec 2026',
    ]);
});

test("deletes through the row's menu", async () => {
    const app = await openLog();

    await press(ROW_LABEL);
    await press('Delete clock-in');

    expect(app.listSyncedRecords('clockIns')).toEqual([]);
});

test("deletes through the screen reader's action", async () => {
    const app = await openLog();
    const row = screen.getByLabelText(ROW_LABEL);
    const { name } = row.props.accessibilityActions.find(({ label }) => label === 'Delete clock-in');

    await dispatchEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } });

    expect(app.listSyncedRecords('clockIns')).toEqual([]);
});

test('restores a swiped row on Undo', async () => {
    const app = await openLog();

    // Jest measures no layout, so the drag itself is covered end to end.
    await dispatchEvent(screen.UNSAFE_getByType(ReanimatedSwipeable), 'swipeableWillOpen');
    expect(listRowLabels()).toEqual([]);
    await press('Undo');

    expect(listRowLabels()).toEqual(['Morning · 08:00, Today']);
    expect(app.listSyncedRecords('clockIns')).toHaveLength(1);
});

test('keeps one record when a deleted clock-in is logged again', async () => {
    const app = await openLog();
    await press(ROW_LABEL);
    await press('Delete clock-in');

    await press('Log morning clock-in');

    expect(app.backend.getDocuments('clockIns')).toMatchObject([{ slot: 'morning', deleted: false }]);
});

test('shows the error on a row that the server refuses', async () => {
    const app = await openLog({});
    app.backend.refuseWrites(true);

    await press('Log morning clock-in');

    expect(screen.getByLabelText(ROW_LABEL)).toHaveTextContent(/the server did not accept it/);
});

describe('with 500 shifts and 1,000 clock-ins', () => {
    const ROW_HEIGHT = 56;
    const VIEWPORT = { width: 390, height: 700 };
    const dates = Array.from({ length: 500 }, (_, index) => addDaysToDate('2027-03-09', -Math.floor(index * 1.45)));
    const history = {
        shifts: dates.map((date) => buildShift({ date })),
        clockIns: dates.flatMap((date) => ['morning', 'evening'].map((slot) => buildClockIn({ date, slot }))),
    };

    function getList() {
        return screen.getByTestId('clock-in-log');
    }

    /** Reports the measurements that a phone would: the viewport's, the content's and each mounted row's. */
    async function layOutList() {
        const rows = screen.getAllByLabelText(ROW_LABEL);
        await act(async () => {
            fireEvent(getList(), 'layout', { nativeEvent: { layout: VIEWPORT } });
            fireEvent(getList(), 'contentSizeChange', VIEWPORT.width, getList().props.data.length * ROW_HEIGHT);
            const cells = getList().findAll(({ props }) => props.cellKey && props.onCellLayout && props.item);
            for (const { props } of cells.slice(0, rows.length)) {
                const layout = { x: 0, y: props.index * ROW_HEIGHT, width: VIEWPORT.width, height: ROW_HEIGHT };
                props.onCellLayout({ nativeEvent: { layout } }, props.cellKey, props.index);
            }
        });
        await advanceTime();
    }

    test('opens with one screen of rows from the latest two months', async () => {
        await openLog(history);

        expect(listRowLabels()).toHaveLength(8);
        expect(getList().props.data.at(-1).date).toMatch(/^2027-02/);
    });

    test('loads an older month at the end of the list', async () => {
        await openLog(history);

        await dispatchEvent(getList(), 'endReached');

        expect(getList().props.data.at(-1).date).toMatch(/^2027-01/);
    });

    test('mounts only the rows within two viewports of the screen when every month is loaded', async () => {
        await openLog(history);
        for (let monthIndex = 0; monthIndex < 24; monthIndex++) {
            await dispatchEvent(getList(), 'endReached');
        }

        for (let batchIndex = 0; batchIndex < 6; batchIndex++) {
            await layOutList();
        }

        expect(getList().props.data).toHaveLength(1000);
        expect(listRowLabels()).toHaveLength(Math.ceil((3 * VIEWPORT.height) / ROW_HEIGHT));
    });
});

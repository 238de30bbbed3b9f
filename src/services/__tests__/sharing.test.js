import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createSharing } from '../sharing';

// jest-expo provides an in-memory expo-file-system.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sharing = createSharing();

async function readSharedFile() {
    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    const file = new File(uri);
    return { name: file.name, content: await file.text(), mimeType };
}

test('shares text as a message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

    await sharing.shareText('Hello');

    expect(share).toHaveBeenCalledWith({ message: 'Hello' });
});

test('shares a calendar as a named file', async () => {
    await sharing.shareCalendar({ fileName: 'march.ics', content: 'BEGIN:VCALENDAR' });

    expect(await readSharedFile()).toEqual({
        name: 'march.ics',
        content: 'BEGIN:VCALENDAR',
        mimeType: 'text/calendar',
    });
});

test('shares the printed PDF under fileName', async () => {
    printToFileAsync.mockImplementation(async ({ html }) => {
        const printedFile = new File(Paths.cache, 'random.pdf');
        printedFile.write(`PDF of ${html}`);
        return { uri: printedFile.uri };
    });

    await sharing.sharePdf({ fileName: 'march.pdf', html: 'report' });

    expect(await readSharedFile()).toEqual({
        name: 'march.pdf',
        content: 'PDF of report',
        mimeType: 'application/pdf',
    });
});

test('deletes the previous export', async () => {
    await sharing.shareCalendar({ fileName: 'march.ics', content: '' });
    await sharing.shareCalendar({ fileName: 'april.ics', content: '' });

    expect(new Directory(Paths.cache, 'exports').list().map(({ name }) => name)).toEqual(['april.ics']);
});

test('deleteExports deletes the last export', async () => {
    await sharing.shareCalendar({ fileName: 'march.ics', content: '' });

    sharing.deleteExports();

    expect(new Directory(Paths.cache, 'exports').exists).toBe(false);
});

test('rejects with shareFailed when printing fails', async () => {
    printToFileAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(sharing.sharePdf({ fileName: 'march.pdf', html: '' })).rejects.toMatchObject({ code: 'shareFailed' });
});

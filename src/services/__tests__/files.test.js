import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { MAX_FILE_BYTES, assertReadableFile } from '../../domain/roster/limits';
import { createFileService } from '../files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const BYTES = Uint8Array.of(68);

function mockPickedFile(fields) {
    const file = { size: BYTES.length, exists: true, bytes: jest.fn(async () => BYTES), delete: jest.fn(), ...fields };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'rota.csv', uri: 'file:///cache/1' }] });
    File.mockImplementation(() => file);
    return file;
}

function pickDocument() {
    return createFileService().pickDocument(assertReadableFile);
}

test('resolves the name and the bytes of the picked file', async () => {
    mockPickedFile();

    expect(await pickDocument()).toEqual({ fileName: 'rota.csv', bytes: BYTES });
});

test('resolves null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickDocument()).toBeNull();
});

test('refuses an oversized file without reading it', async () => {
    const file = mockPickedFile({ size: MAX_FILE_BYTES + 1 });

    await expect(pickDocument()).rejects.toMatchObject({ code: 'rosterTooLarge' });
    expect(file.bytes).not.toHaveBeenCalled();
});

test('rejects with fileUnreadable when the read fails', async () => {
    mockPickedFile({ bytes: () => Promise.reject(new Error('EIO')) });

    await expect(pickDocument()).rejects.toMatchObject({ code: 'fileUnreadable' });
});

test('deletes the cached copy', async () => {
    const file = mockPickedFile();

    await pickDocument();

    expect(file.delete).toHaveBeenCalledTimes(1);
});

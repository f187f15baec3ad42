import { nativeFileSharing } from '@wayfinch/mobile/src/native/nativeFileSharing';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(() => Promise.resolve()) }));

describe('nativeFileSharing', () => {
  async function shareJson(json: string): Promise<File> {
    await nativeFileSharing.shareJsonFile({ title: 'Your data', fileName: 'data.json', json });
    return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
  }

  it('shares the latest content of a file', async () => {
    await shareJson('{"city":"Porto"}');

    const file = await shareJson('{"city":"Évora"}');

    expect(await file.text()).toBe('{"city":"Évora"}');
  });

  it('deletes the shared files', async () => {
    const file = await shareJson('{}');

    await nativeFileSharing.deleteSharedFiles();

    expect(file.exists).toBe(false);
  });
});

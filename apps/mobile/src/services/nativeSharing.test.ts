import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { nativeSharing } from './nativeSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

async function shareExport(content: string): Promise<File> {
  await nativeSharing.shareFile({ fileName: 'export.json', mimeType: 'application/json', content });
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  return new File(uri);
}

test('the share sheet receives a file with the given name and type', async () => {
  await shareExport('{}');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.+\/export\.json$/), {
    mimeType: 'application/json',
  });
});

test('sharing the same name again replaces the content', async () => {
  let sharedContent = '';
  await shareExport('{"meals":[1,2]}');
  jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
    sharedContent = await new File(uri).text();
  });

  await shareExport('{}');

  expect(sharedContent).toBe('{}');
});

test('the file outlasts the share sheet only on Android', async () => {
  const file = await shareExport('{}');

  expect(file.exists).toBe(Platform.OS === 'android');
});

test('no file remains five minutes after sharing', async () => {
  const file = await shareExport('{}');

  jest.advanceTimersByTime(5 * 60 * 1000);

  expect(file.exists).toBe(false);
});

test('shared files can be deleted', async () => {
  const file = await shareExport('{}');

  await nativeSharing.deleteSharedFiles();

  expect(file.exists).toBe(false);
});

test('a link is shared in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const url = 'bellyleaf://posts/1';

  await nativeSharing.shareLink(url);

  expect(share).toHaveBeenCalledWith(Platform.select({ ios: { url }, android: { message: url } }));
});

import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deviceShareSheet } from './share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares text as a message, which both systems accept', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await deviceShareSheet.shareText('Network: Home');

  expect(shareSpy.mock.calls).toEqual([[{ message: 'Network: Home' }]]);
});

test('shares the latest content when a file is exported twice', async () => {
  await deviceShareSheet.shareCsvFile('outages.csv', 'first');

  await deviceShareSheet.shareCsvFile('outages.csv', 'second');

  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(await new File(uri).text()).toBe('second');
});

import { Appearance, Share } from 'react-native';

import { openBrowserAsync } from 'expo-web-browser';

import { system } from '../system';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test('a page opens in the in-app browser', async () => {
  await system.openPage('https://publisher.example/bridge');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://publisher.example/bridge');
});

test('text goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await system.shareText('The bridge reopened.');
  expect(share).toHaveBeenCalledWith({ message: 'The bridge reopened.' });
});

test('the System theme lifts the override from native controls', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();
  system.setColorScheme('dark');
  system.setColorScheme('system');
  expect(setColorScheme.mock.calls).toEqual([['dark'], ['auto']]);
});

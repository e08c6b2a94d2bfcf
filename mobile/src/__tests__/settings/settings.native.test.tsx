import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { LIMITS } from '@evenbrief/core/contract/limits';
import { impactAsync } from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addMute, usePreferences } from '@/stores/preferences';
import { closeSettings } from '@/stores/settingsSheet';
import { COLORS } from '@/theme/palette';

import { renderApp } from '../support/renderApp';
import { freshInstall } from '../support/testServices';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

// Metro runs the sheet's source. Jest would pick its CommonJS build, whose worklets cannot run.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));

// The sheet warns that it has no native view here, and Reanimated warns of its dependency lists.
jest.spyOn(console, 'warn').mockImplementation();

async function press(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function muteKeyword(text: string) {
  await fireEvent.changeText(await screen.findByLabelText('Keyword to mute'), text);
  await press('button', 'Mute keyword');
}

const mutedValues = () => usePreferences.getState().mutes.map(({ value }) => value);

beforeEach(closeSettings);

test('a chosen theme reaches our components and the native controls', async () => {
  const { system } = await freshInstall();
  await renderApp();
  await press('button', /^Personalize your feed/);
  await press('radio', 'Dark');

  expect(system.setColorScheme).toHaveBeenLastCalledWith('dark');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: COLORS.dark.text,
  });

  await press('radio', 'System');
  expect(system.setColorScheme).toHaveBeenLastCalledWith('system');
});

test('a reset that cannot clear the keychain says so, and Retry finishes it', async () => {
  const { secrets } = await freshInstall();
  await renderApp();
  await press('button', 'Settings');
  await secrets.write('a key');
  jest.spyOn(secrets, 'clear').mockRejectedValueOnce(new Error('The keychain is locked.'));
  await press('button', 'Reset identifier');
  await press('button', 'Reset');
  expect(screen.getByText('Some data could not be deleted from this phone.')).toBeOnTheScreen();

  await press('button', 'Retry');
  expect(await secrets.read()).toBeNull();
});

test('a mute is felt and spoken', async () => {
  await freshInstall();
  await renderApp('/mutes');
  await muteKeyword('  World   Cup ');

  expect(mutedValues()).toEqual(['World Cup']);
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Muted “World Cup”');
});

test('a refused keyword stays in its field with the reason beneath', async () => {
  await freshInstall();
  addMute({ kind: 'keyword', value: 'Café' });
  await renderApp('/mutes');

  for (const [typed, reason] of [
    ['CAFE', '“CAFE” is already muted.'],
    [' \u200b ', 'Enter a word or phrase of up to 100 characters.'],
    ['x'.repeat(101), 'Enter a word or phrase of up to 100 characters.'],
  ]) {
    await muteKeyword(typed);
    expect(screen.getByRole('alert')).toHaveTextContent(reason);
    expect(screen.getByLabelText('Keyword to mute')).toHaveProp('value', typed);
  }
  expect(mutedValues()).toEqual(['Café']);
});

test('the 200th mute is taken, and the next is refused until one is lifted', async () => {
  await freshInstall();
  for (let count = 1; count < LIMITS.mutes; count++) {
    addMute({ kind: 'keyword', value: `word ${count}` });
  }
  await renderApp('/categories');
  await press('checkbox', 'Mute Sports');
  await press('checkbox', 'Mute Crime');
  expect(screen.getByText(/limit of 200 mutes/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Mute Crime' })).not.toBeChecked();

  await press('checkbox', 'Mute Sports');
  await press('checkbox', 'Mute Crime');
  expect(screen.getByRole('checkbox', { name: 'Mute Crime' })).toBeChecked();
});

if (Platform.OS === 'android') {
  test("Android's back leaves a sub-screen first, then closes the sheet", async () => {
    const listeners = new Set<() => unknown>();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    const pressBack = () =>
      act(async () => {
        [...listeners].reverse().some((listener) => listener());
        await jest.advanceTimersByTimeAsync(500);
      });
    await freshInstall();
    await renderApp();
    await press('button', 'Settings');
    // The sheet moves only once it knows the size of the screen.
    const [stage] = screen.getByTestId('settings-sheet').queryAll((node) => node.props.onLayout);
    await fireEvent(stage, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
    await press('button', /^Mutes/);

    await pressBack();
    expect(screen.queryByTestId('mutes-screen')).toBeNull();
    expect(screen.getByTestId('settings-sheet')).toBeOnTheScreen();

    await pressBack();
    expect(screen.queryByTestId('settings-sheet')).toBeNull();
  });
}

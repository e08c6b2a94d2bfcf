import { AccessibilityInfo, Animated } from 'react-native';

import { act, render, screen } from '@testing-library/react-native';
import { usePathname } from 'expo-router';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Dialog } from '@/components/Dialog';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonCard } from '@/components/Skeleton';
import { TextField } from '@/components/TextField';
import { ToastHost } from '@/components/ToastHost';
import { t } from '@/i18n';
import { setDockHeight } from '@/stores/dock';
import { closeSettings, openSettings } from '@/stores/settingsSheet';
import { showToast } from '@/stores/toast';

jest.mock('expo-router', () => ({ usePathname: jest.fn() }));
jest.useFakeTimers();

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const scrollerOf = (view) =>
  !view || view.type === 'RCTScrollView' ? view : scrollerOf(view.parent);
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

function renderToasts(path = '/') {
  jest.mocked(usePathname).mockReturnValue(path);
  return render(
    <SafeAreaInsetsContext value={INSETS}>
      <ToastHost />
    </SafeAreaInsetsContext>
  );
}

test('a toast clears the home bar, and the player bar when that shows', async () => {
  await renderToasts();
  await act(() => showToast({ message: 'Muted Sports' }));
  expect(screen.getByTestId('toast').parent).toHaveStyle({ marginBottom: 34 });

  await act(() => setDockHeight(130));
  expect(screen.getByTestId('toast').parent).toHaveStyle({ marginBottom: 130 });

  await act(openSettings);
  expect(screen.getByTestId('toast').parent).toHaveStyle({ marginBottom: 34 });
  await act(closeSettings);

  await renderToasts('/mutes');
  expect(screen.getByTestId('toast').parent).toHaveStyle({ marginBottom: 34 });
});

test('a second toast replaces the first and gets its full time', async () => {
  await renderToasts();
  await act(() => showToast({ message: 'First' }));
  await wait(4000);
  await act(() => showToast({ message: 'Second' }));
  await wait(4000);
  expect(screen.getByTestId('toast')).toHaveTextContent('Second');

  await wait(1000);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test.each([true, false])('with Reduce Motion %s, a skeleton stops to match', async (reduced) => {
  const pulse = { start: jest.fn(), stop: jest.fn(), reset: jest.fn() };
  jest.spyOn(Animated, 'loop').mockReturnValue(pulse);
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(reduced);
  await render(
    <Skeleton>
      <SkeletonCard />
    </Skeleton>
  );
  const running = pulse.start.mock.calls.length - pulse.stop.mock.calls.length;
  expect(running).toBe(reduced ? 0 : 1);
});

test("a reader's text stays as typed inside a message", () => {
  expect(t('mutes.added', { name: "$& $' %{name} <b>" })).toBe("Muted $& $' %{name} <b>");
});

test('on iOS, a form is inside a scroller that lifts the focused field above the keyboard', async () => {
  await render(
    <SafeAreaInsetsContext value={INSETS}>
      <Screen>
        <TextField label="Your key" />
      </Screen>
    </SafeAreaInsetsContext>
  );
  const scroller = scrollerOf(screen.getByLabelText('Your key'));
  expect(scroller.props.automaticallyAdjustKeyboardInsets).toBe(true);
});

test('a dialog scrolls its words and keeps its buttons in sight', async () => {
  const confirm = { label: 'Reset', onPress: jest.fn() };
  await render(
    <SafeAreaInsetsContext value={INSETS}>
      <Dialog visible icon={() => null} title="Sure?" message="It is final." confirm={confirm} />
    </SafeAreaInsetsContext>
  );
  expect(scrollerOf(screen.getByText('It is final.'))).toBeTruthy();
  expect(scrollerOf(screen.getByText('Reset'))).toBeNull();
});

import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from '@/components/Touchable';
import { showToast } from '@/stores/toast';

let clock = 0;
beforeEach(() => void (clock += 10_000));

const tapAt = (timeStamp: number, pageY = 300) =>
  fireEvent.press(screen.getByRole('button'), {
    timeStamp: clock + timeStamp,
    nativeEvent: { pageX: 200, pageY },
  });
const removeRow = () => showToast({ message: 'Removed' });

test.each([
  ['a double-tap on something that can be undone is one action', removeRow, {}, [200, 310], 1],
  ['so is one on a control that goes away', () => undefined, { goesAway: true }, [200, 310], 1],
  ['a later tap counts', removeRow, {}, [600, 300], 2],
  ['a quick tap on another row counts', removeRow, {}, [200, 360], 2],
  ['quick taps on other controls all count', () => undefined, {}, [200, 300], 2],
])('%s', async (_name, action, props, second, count) => {
  const onPress = jest.fn(action);
  await render(<Touchable label="Act" onPress={onPress} {...props} />);
  await tapAt(0);
  await tapAt(...second);
  expect(onPress).toHaveBeenCalledTimes(count);
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderUi} from '../../dev/testing/renderUi';
import {Button} from './Button';
import {useToast, type ToastOptions} from './Toast';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderToast(options: ToastOptions) {
  function Trigger() {
    const showToast = useToast();
    return <Button label="Show" onPress={() => showToast(options)} />;
  }
  renderUi(<Trigger />);
  fireEvent.press(screen.getByRole('button', {name: 'Show'}));
}

test('a toast disappears after its timeout', () => {
  renderToast({message: 'Saved'});
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.queryByText('Saved')).toBeNull();
});

test('pressing the action runs it and closes the toast', () => {
  const onPress = jest.fn();
  renderToast({message: 'Saved', action: {label: 'Undo', onPress}});
  fireEvent.press(screen.getByRole('button', {name: 'Undo'}));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Saved')).toBeNull();
});

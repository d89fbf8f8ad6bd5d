import {act, renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {useKeyboardResize} from './useKeyboardResize';

function renderResizeHook() {
  const onResize = jest.fn();
  const {result} = renderHook(() => useKeyboardResize(onResize));
  return {
    onResize,
    shrinkView: () => act(() => result.current({nativeEvent: {layout: {height: 200}}})),
    showKeyboard: () =>
      act(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: 300}})),
  };
}

it('ignores a layout change without a keyboard', () => {
  const {onResize, shrinkView} = renderResizeHook();

  shrinkView();

  expect(onResize).not.toHaveBeenCalled();
});

it('reports a layout change that precedes the keyboard event', () => {
  const {onResize, shrinkView, showKeyboard} = renderResizeHook();

  shrinkView();
  showKeyboard();

  expect(onResize).toHaveBeenCalledTimes(1);
});

it('reports a layout change that follows the keyboard event', () => {
  const {onResize, shrinkView, showKeyboard} = renderResizeHook();
  showKeyboard();
  onResize.mockClear();

  shrinkView();

  expect(onResize).toHaveBeenCalledTimes(1);
});

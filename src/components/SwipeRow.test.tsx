import {fireEvent, screen} from '@testing-library/react-native';
import {renderUi} from '../../dev/testing/renderUi';
import {SwipeRow} from './SwipeRow';
import {Text} from './Text';

test('a screen reader runs a swipe action without swiping', () => {
  const onPress = jest.fn();
  renderUi(
    <SwipeRow
      accessibilityLabel="Library"
      onPress={jest.fn()}
      actions={[{icon: 'pencil', label: 'Edit', onPress}]}>
      <Text>Library</Text>
    </SwipeRow>,
  );
  fireEvent(screen.getByRole('button', {name: 'Library'}), 'accessibilityAction', {
    nativeEvent: {actionName: 'Edit'},
  });
  expect(onPress).toHaveBeenCalledTimes(1);
});

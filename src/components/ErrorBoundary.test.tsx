import {fireEvent, screen} from '@testing-library/react-native';
import {renderUi} from '../../dev/testing/renderUi';
import {Text} from './Text';

afterEach(() => jest.restoreAllMocks());

test('a render error shows a screen whose button mounts the app again', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <Text>Recovered</Text>;
  }
  renderUi(<Content />);
  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

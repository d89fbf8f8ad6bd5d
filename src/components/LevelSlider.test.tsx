import {fireEvent, screen} from '@testing-library/react-native';
import {renderUi} from '../../dev/testing/renderUi';
import {LevelSlider} from './LevelSlider';

test.each([
  ['increment', 50, 55],
  ['decrement', 50, 45],
  ['increment', 98, 100],
  ['decrement', 2, 0],
])('the %s action moves %i to %i', (actionName, levelPct, expected) => {
  const onChange = jest.fn();
  renderUi(<LevelSlider label="Level" levelPct={levelPct} onChange={onChange} />);
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {nativeEvent: {actionName}});
  expect(onChange).toHaveBeenCalledWith(expected);
});

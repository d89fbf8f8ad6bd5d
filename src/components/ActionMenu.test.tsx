import {screen, userEvent} from '@testing-library/react-native';
import {renderUi} from '../../dev/testing/renderUi';
import {useActionMenu} from './ActionMenu';
import {Button} from './Button';

test('choosing an action runs it and closes the menu', async () => {
  const onPress = jest.fn();
  function Trigger() {
    const showMenu = useActionMenu();
    const actions = [{icon: 'pencil' as const, label: 'Edit', onPress}];
    return <Button label="Open" onPress={() => showMenu({title: 'Black', actions})} />;
  }
  renderUi(<Trigger />);
  await userEvent.press(screen.getByRole('button', {name: 'Open'}));
  await userEvent.press(screen.getByRole('button', {name: 'Edit'}));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Black')).toBeNull();
});

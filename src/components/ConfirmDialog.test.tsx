import {screen, userEvent} from '@testing-library/react-native';
import {renderUi} from '../../dev/testing/renderUi';
import {Button} from './Button';
import {useConfirm} from './ConfirmDialog';

async function openDialog() {
  const onAnswer = jest.fn();
  function Trigger() {
    const askConfirmation = useConfirm();
    const confirmation = {
      title: 'Delete it?',
      message: 'It goes for good.',
      confirmLabel: 'Delete',
    };
    return <Button label="Open" onPress={() => askConfirmation(confirmation).then(onAnswer)} />;
  }
  renderUi(<Trigger />);
  await userEvent.press(screen.getByRole('button', {name: 'Open'}));
  return onAnswer;
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (name, expected) => {
  const onAnswer = await openDialog();
  await userEvent.press(screen.getByRole('button', {name}));
  expect(onAnswer.mock.calls).toEqual([[expected]]);
});

test('the screen behind an open dialog is hidden from screen readers', async () => {
  await openDialog();
  expect(screen.queryByRole('button', {name: 'Open'})).toBeNull();
});

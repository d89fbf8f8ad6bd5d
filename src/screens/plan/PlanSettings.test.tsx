import {fireEvent, screen} from '@testing-library/react-native';
import {buildSession, buildWorkspace, MEMBER_USER_ID} from '../../../dev/testing/builders';
import {renderApp} from '../../../dev/testing/renderApp';

const route = {name: 'Tabs', params: {screen: 'Settings'}};

test.each([
  [/^Free plan, One printer/, {}],
  [/^Tonerly Pro, Active$/, {plan: 'pro'}],
  [/^Free plan, Pro ended on Jun/, {plan: 'pro', pro_expires_at: '2020-06-15T12:00:00.000Z'}],
])('describes the plan as %s', async (name, fields) => {
  await renderApp({route, records: {workspace: buildWorkspace(fields)}});
  expect(screen.getByRole('button', {name})).toBeVisible();
});

test('says when there is nothing to restore', async () => {
  await renderApp({route});
  fireEvent.press(screen.getByRole('button', {name: 'Restore purchases'}));
  expect(await screen.findByText(/no Tonerly Pro subscription/)).toBeOnTheScreen();
});

test('offers a member no restore', async () => {
  await renderApp({route, session: buildSession({user_id: MEMBER_USER_ID})});
  expect(screen.queryByRole('button', {name: 'Restore purchases'})).toBeNull();
});

import { CommonActions, StackActions, StackRouter } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderPhoneApp } from '../../../tests/support/phoneApp';
import { preventReordering } from '../stackRouter';

jest.useFakeTimers();

function resizeDevice(width, height) {
  const size = { width, height, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

test.each([
  ['a large phone', 440, 956, false],
  ['a tablet', 820, 1180, true],
])('rotating %s keeps its screens mounted', async (_name, width, height, hasRail) => {
  resizeDevice(width, height);
  await renderPhoneApp('w/w1/c/c1');
  const composer = await screen.findByLabelText('Message #launch');
  resizeDevice(height, width);
  expect(screen.queryByLabelText('Conversations') !== null).toBe(hasRail);
  expect(screen.getByLabelText('Message #launch') === composer).toBe(true);
});

test('a tablet reopens a conversation at start without opening the keyboard', async () => {
  resizeDevice(1180, 820);
  await renderPhoneApp('');
  expect((await screen.findByLabelText('Message #launch')).props.autoFocus).toBeFalsy();
});

test('the jump field of a phone opens a channel', async () => {
  resizeDevice(390, 844);
  await renderPhoneApp('');
  const field = await screen.findByLabelText('Jump to a channel or person');
  fireEvent.changeText(field, '#lau');
  fireEvent(field, 'submitEditing');
  expect(await screen.findByLabelText('Message #launch')).toBeOnTheScreen();
});

test.each([
  [CommonActions.navigate('Thread', { id: 'a' }), 'a b a'],
  [StackActions.push('Thread', { id: 'a' }), 'a b a'],
  [CommonActions.navigate('Thread', { id: 'a' }, { pop: true }), 'a'],
  [CommonActions.navigate('Thread', { id: 'b' }), 'a b'],
])('%j does not reorder the stack', (action, expectedIds) => {
  const router = StackRouter({});
  const options = { routeNames: ['Thread'], routeParamList: {}, routeGetIdList: { Thread: ({ params }) => params.id } };
  const routes = ['a', 'b'].map((id) => ({ key: id, name: 'Thread', params: { id } }));
  const state = { ...router.getInitialState(options), index: 1, routes };
  const nextRoutes = preventReordering(router).getStateForAction(state, action, options).routes;
  expect(nextRoutes.map(({ params }) => params.id).join(' ')).toBe(expectedIds);
  expect(nextRoutes[0].key).toBe('a');
});

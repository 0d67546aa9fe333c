import { contract } from '@fieldday/core';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import {
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
} from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { toast } from '@/ui/toast';
import { account, launch, member, press, sees, type } from '../../test/launch';

const ios = Platform.OS === 'ios';
const [HEIGHT, STATUS_BAR, HOME_BAR, KEYBOARD] = [844, 59, 34, 336];

Object.assign(initialWindowMetrics.insets, { top: STATUS_BAR, bottom: HOME_BAR });

const layOut = (view, height) =>
  act(async () => fireEvent(view, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height } } }));
const viewOf = (within) => within.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).children[0];
const styleOf = ({ props }) => StyleSheet.flatten(props.style);

test("a chat's message bar rests on the keyboard, however tall the strip above the screen is", async () => {
  const [ada, ben] = [await member('Ada Example'), await member('Ben Example')];
  launch(ada, `chats/${(await ada.call(contract.chat.openDirect, { body: { userId: ben.id } })).id}`);
  await sees('Say hello');
  const strip = STATUS_BAR + 21;
  await layOut(screen.getByTestId('status-strip'), strip);
  await layOut(viewOf(screen), HEIGHT - strip);
  await act(async () =>
    DeviceEventEmitter.emit(ios ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: HEIGHT - KEYBOARD, height: KEYBOARD },
    }),
  );
  await waitFor(() => expect(styleOf(viewOf(screen)).paddingBottom + HOME_BAR).toBe(KEYBOARD));
});

test('a sheet stays below the status bar, and neither toasts nor questions are lost behind it', async () => {
  launch(await member('Ada Example'), 'gear');
  await press('Add gear');
  await type('Name', 'Trail shoes');
  const sheet = within(screen.UNSAFE_getByType(Modal));
  expect(styleOf(viewOf(sheet)).paddingTop).toBeGreaterThan(STATUS_BAR);
  act(() => toast('Something happened'));
  expect(sheet.getByText('Something happened')).toBeOnTheScreen();

  fireEvent.press(sheet.getByRole('button', { name: 'Close' }));
  await sees('Discard your changes?');
  expect(screen.UNSAFE_getAllByType(Modal).length).toBe(ios ? 1 : 2);
  await press('Discard');
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
});

test("Android's Back returns to the step before in onboarding, with what was typed", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  launch(await account());
  await type('Name', 'Ada Example');
  await press(/^Home city/);
  await type('Search places', 'Hallstatt');
  await press(/^Hallstatt, /);
  await press("I'm 16 or older", 'checkbox');
  await press('Next');
  await sees('What do you play?');
  if (ios) await press('Back');
  else act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(await screen.findByDisplayValue('Ada Example')).toBeOnTheScreen();
});

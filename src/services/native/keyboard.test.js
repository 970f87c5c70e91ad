import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextInput } from 'react-native';

import { spacing } from '../../theme';
import { keyboard } from './keyboard';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

afterEach(() => jest.restoreAllMocks());

/** Lays out a scroll view whose bottom edge is at 300 and whose offset is 50. Returns its `scrollTo` mock. */
async function resizeScrollView({ containsInput = true, inputBottom }) {
  const ref = createRef();
  const buildElement = (bottom) => ({ getBoundingClientRect: () => ({ bottom }) });

  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(buildElement(inputBottom));
  await render(<keyboard.ResizableScrollView ref={ref} testID="scroll-view" />);
  Object.assign(ref.current, buildElement(300), { contains: () => containsInput, scrollTo: jest.fn(), scrollTop: 50 });
  await fireEvent(screen.getByTestId('scroll-view'), 'layout');
  return ref.current.scrollTo;
}

test('a scroll view that shrinks past the focused input scrolls to it', async () => {
  const scrollTo = await resizeScrollView({ inputBottom: 400 });

  expect(scrollTo).toHaveBeenCalledWith({ animated: false, y: 150 + spacing.md });
});

test('a scroll view keeps its offset while the focused input is visible', async () => {
  expect(await resizeScrollView({ inputBottom: 200 })).not.toHaveBeenCalled();
});

test('a scroll view ignores a focused input outside it', async () => {
  expect(await resizeScrollView({ containsInput: false, inputBottom: 400 })).not.toHaveBeenCalled();
});

import { fireEvent, render, screen } from '@testing-library/react-native';

import { VideoPlayer } from './video-player';

const mockPause = jest.fn();

jest.mock('react-native-video', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');

  return function Video({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ pause: mockPause }));
    return <View {...props} />;
  };
});

const PROPS = { isVisible: true, title: 'Knee bends', url: 'https://example.org/knee.mp4' };

beforeEach(() => mockPause.mockClear());

test('plays the address with the platform controls', async () => {
  await render(<VideoPlayer {...PROPS} />);

  expect(screen.getByLabelText('Knee bends').props).toMatchObject({ controls: true, source: { uri: PROPS.url } });
  expect(mockPause).not.toHaveBeenCalled();
});

test('pauses when it stops being visible', async () => {
  await render(<VideoPlayer {...PROPS} />);

  await screen.rerender(<VideoPlayer {...PROPS} isVisible={false} />);

  expect(mockPause).toHaveBeenCalledTimes(1);
});

test('reports a playback error', async () => {
  const onError = jest.fn();

  await render(<VideoPlayer {...PROPS} onError={onError} />);
  await fireEvent(screen.getByLabelText('Knee bends'), 'error', { error: { errorCode: '22004' } });

  expect(onError).toHaveBeenCalledTimes(1);
});

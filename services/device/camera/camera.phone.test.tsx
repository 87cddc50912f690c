import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { Viewfinder } from './index';

const mockCamera = { props: null, takePictureAsync: jest.fn() };

jest.mock('expo-camera', () => ({
  CameraView({ ref, ...props }) {
    require('react').useImperativeHandle(ref, () => Object.assign(mockCamera, { props }));
    return null;
  },
}));

const shutter = createRef();

beforeEach(() => {
  render(<Viewfinder ref={shutter} facing="back" torch={false} zoom={0} />);
  fireEvent(screen.getByTestId('viewfinder'), 'layout', { nativeEvent: { layout: { width: 600, height: 900 } } });
});

afterEach(() => jest.restoreAllMocks());

test('a shot that iOS could not write, and reports without a file, is a full disk', async () => {
  mockCamera.takePictureAsync.mockResolvedValue({ width: 3024, height: 4032, format: 'jpg' });
  await expect(shutter.current.release()).rejects.toMatchObject({ code: 'common.errors.storageFull' });
});

if (Platform.OS === 'ios') {
  /** What of the upright 3 × 4 sensor the preview shows, and what expo-camera keeps of it. */
  function shownAndKept(orientation) {
    act(() => mockCamera.props.onResponsiveOrientationChanged({ orientation }));
    const { width, height } = mockCamera.props.style;
    const part = (ratio) => [Math.min(3, 4 * ratio), Math.min(4, 3 / ratio)];
    return [part(width / height), part(orientation === 'portrait' ? width / height : height / width)];
  }

  test('an iPad keeps all that its preview shows, also upside down', () => {
    jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(true);
    expect(shownAndKept('portraitUpsideDown')).toEqual(Array(2).fill([3, 3]));
    expect(shownAndKept('portrait')).toEqual(Array(2).fill([3, 4]));
  });
}

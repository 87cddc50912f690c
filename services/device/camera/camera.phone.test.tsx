import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { phoneDisk } from '@/tests/native/expoFileSystem';
import { screenSensor } from '@/tests/native/screenSensor';

import { Viewfinder } from './index';

const mockCamera = { props: null, takePictureAsync: jest.fn() };

jest.mock('expo-camera', () => ({
  CameraView({ ref, ...props }) {
    require('react').useImperativeHandle(ref, () => Object.assign(mockCamera, { props }));
    return null;
  },
}));

/** Each "picture" holds the degrees by which it was turned clockwise. */
jest.mock('expo-image-manipulator', () => {
  const { phoneDisk: disk } = require('@/tests/native/expoFileSystem');
  function manipulate() {
    let turned;
    const saveAsync = async () => ({ uri: disk.write('Caches/ImageManipulator/1.jpg', `${turned}`) });
    const release = () => {};
    return { rotate: (degrees) => (turned = degrees), renderAsync: async () => ({ saveAsync, release }), release };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

const shutter = createRef();

async function turnScreen(interfaceOrientation) {
  screenSensor.set({ interfaceOrientation });
  await act(() => jest.advanceTimersByTimeAsync(100));
}

const tilt = (orientation) => act(() => mockCamera.props.onResponsiveOrientationChanged({ orientation }));

async function turnOfShot() {
  mockCamera.takePictureAsync.mockResolvedValue({ uri: phoneDisk.write('Caches/Camera/1.jpg', '0') });
  return (Number(phoneDisk.read(await shutter.current.release())) + 360) % 360;
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'ios' ? '26.1' : 36);
  render(<Viewfinder ref={shutter} facing="back" torch={false} zoom={0} />);
  fireEvent(screen.getByTestId('viewfinder'), 'layout', { nativeEvent: { layout: { width: 600, height: 900 } } });
  await turnScreen(0);
});

afterEach(() => jest.restoreAllMocks());

test('a shot that iOS could not write, and reports without a file, is a full disk', async () => {
  mockCamera.takePictureAsync.mockResolvedValue({ width: 3024, height: 4032, format: 'jpg' });
  await expect(shutter.current.release()).rejects.toMatchObject({ code: 'common.errors.storageFull' });
});

if (Platform.OS === 'ios') {
  /** What of the upright 3 × 4 sensor the preview shows, and what expo-camera keeps of it. */
  async function shownAndKept(angle) {
    await turnScreen(angle);
    const { width, height } = mockCamera.props.style;
    const part = (ratio) => [Math.min(3, 4 * ratio), Math.min(4, 3 / ratio)];
    return [part(width / height), part(angle === 0 ? width / height : height / width)];
  }

  test('an iPad keeps all that its preview shows, also upside down', async () => {
    expect(await shownAndKept(180)).toEqual(Array(2).fill([3, 3]));
    expect(await shownAndKept(0)).toEqual(Array(2).fill([3, 4]));
  });

  test.each([
    [0, 0],
    [90, 270],
    [180, 180],
    [270, 90],
  ])('lying flat with the screen at %i°, the photo is turned by %i°', async (angle, turn) => {
    await turnScreen(angle);
    expect(await turnOfShot()).toBe(turn);
    expect(new File(phoneDisk.folder('Caches/Camera'), '1.jpg').exists).toBe(turn === 0);
  });

  test('the front camera’s photo is turned the other way', async () => {
    screen.rerender(<Viewfinder ref={shutter} facing="front" torch={false} zoom={0} />);
    await turnScreen(90);
    expect(await turnOfShot()).toBe(90);
  });

  test('a tilt that the camera noticed counts, also with a locked screen, until the screen turns', async () => {
    tilt('landscapeLeft');
    expect(await turnOfShot()).toBe(0);
    await turnScreen(90);
    expect(await turnOfShot()).toBe(0);
    await turnScreen(0);
    expect(await turnOfShot()).toBe(90);
  });
}

test('Android and iOS 16 follow the screen by themselves', async () => {
  if (Platform.OS === 'ios') jest.spyOn(Platform, 'Version', 'get').mockReturnValue('16.7');
  await turnScreen(90);
  expect(await turnOfShot()).toBe(0);
});

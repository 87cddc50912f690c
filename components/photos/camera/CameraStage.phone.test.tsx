import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AppState, Linking } from 'react-native';

import { WorkbookContext } from '@/hooks/useWorkbook';
import { pickPictures } from '@/services/photos/library';
import { takeIn } from '@/services/photos/shots';

import { CameraStage } from './CameraStage';

const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    return <View testID="camera" {...props} />;
  }
  return { CameraView, Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() } };
});
jest.mock('@/services/photos/shots', () => ({ takeIn: jest.fn(async () => 1) }));
jest.mock('@/services/photos/library', () => ({ pickPictures: jest.fn() }));
jest.mock('../useAlbum', () => ({ usePhotosAt: () => ({ photos: [], shots: [] }) }));

const PLACEMENT = { questionId: 'q', scope: 'process' };
const DESTINATION = { auditId: 'a', ...PLACEMENT };
const workbook = { audit: { id: 'a', state: 'InProgress' }, slotByKey: new Map() };
const source = { get: () => workbook, subscribe: () => () => {} };
const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();

const press = (name, role = 'button') => act(async () => fireEvent.press(screen.getByRole(role, { name })));

async function open(granted) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  render(
    <WorkbookContext value={source}>
      <NavigationContainer ref={navigation} initialState={{ routes: [{ name: 'Question' }, { name: 'Camera' }] }}>
        <Stack.Navigator>
          <Stack.Screen name="Question">{() => null}</Stack.Screen>
          <Stack.Screen name="Camera">{() => <CameraStage placement={PLACEMENT} />}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </WorkbookContext>,
  );
  await act(async () => {});
}

function layOut() {
  fireEvent(screen.getByTestId('viewfinder'), 'layout', { nativeEvent: { layout: { width: 600, height: 900 } } });
}

const becomeReady = () => act(async () => screen.getByTestId('camera').props.onCameraReady());

beforeEach(() => jest.clearAllMocks());

test('acceptance 12: a refusal offers Settings and the library, and the camera starts once it is allowed', async () => {
  const listeners = [];
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_, listener) => (listeners.push(listener), { remove() {} }));
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await open(false);
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  const picked = [{ uri: 'file:///cache/1.jpg', name: '1.jpg' }];
  pickPictures.mockResolvedValue(picked);
  await press('Choose from library');
  expect(takeIn).toHaveBeenCalledWith(DESTINATION, picked);

  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await act(async () => listeners.forEach((listener) => listener('active')));
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeTruthy();
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('the shutter waits for the camera but not for the processing', async () => {
  await open(true);
  layOut();
  await press('Take photo');
  expect(mockTakePicture).not.toHaveBeenCalled();

  await becomeReady();
  takeIn.mockReturnValueOnce(new Promise(() => {}));
  mockTakePicture.mockResolvedValue({ uri: 'file:///cache/shot.jpg' });
  await press('Take photo');
  await press('Take photo');
  expect(takeIn.mock.calls).toEqual(Array(2).fill([DESTINATION, [{ uri: 'file:///cache/shot.jpg', name: '' }]]));
});

test('five taps give five photos from a camera that is slower, and takes one at a time', async () => {
  await open(true);
  layOut();
  await becomeReady();
  const exposures = [];
  mockTakePicture.mockImplementation(() => new Promise((resolve) => exposures.push(resolve)));
  for (let tap = 0; tap < 5; tap++) await press('Take photo');
  for (let shot = 0; shot < 5; shot++) {
    expect(exposures).toHaveLength(shot + 1);
    await act(async () => exposures[shot]({ uri: `${shot}` }));
  }
  expect(takeIn.mock.calls.map(([, [{ uri }]]) => uri)).toEqual(['0', '1', '2', '3', '4']);
});

test('torch and zoom reach the camera, and turning it resets them', async () => {
  await open(true);
  layOut();
  await becomeReady();
  await press('Torch', 'switch');
  await press('Zoom in');
  expect(screen.getByTestId('camera').props).toMatchObject({ facing: 'back', enableTorch: true });
  expect(screen.getByTestId('camera').props.zoom).toBeGreaterThan(0);
  await press('Switch camera');
  layOut();
  expect(screen.getByTestId('camera').props).toMatchObject({ facing: 'front', enableTorch: false, zoom: 0 });
});

test('going back during an exposure waits for the photo', async () => {
  await open(true);
  layOut();
  await becomeReady();
  let deliver;
  mockTakePicture.mockReturnValue(new Promise((resolve) => (deliver = resolve)));
  await press('Take photo');
  await act(async () => navigation.goBack());
  expect(navigation.getCurrentRoute().name).toBe('Camera');
  await act(async () => deliver({ uri: 'file:///cache/shot.jpg' }));
  expect(takeIn).toHaveBeenCalledTimes(1);
  expect(navigation.getCurrentRoute().name).toBe('Question');
});

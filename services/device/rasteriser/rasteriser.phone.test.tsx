import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image, PixelRatio, Platform, StyleSheet } from 'react-native';
import { Path, Text } from 'react-native-svg';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { RasterStage } from '@/components/drawing/RasterStage';
import { flattenedScene } from '@/domain/editor/flatten';
import { toAppError } from '@/domain/errors';
import { mockPictures } from '@/tests/native/mockPictures';
import { editsWith, mark } from '@/tests/support/marks';

import { rasteriser } from './index';
import { stagedScene } from './stagedScene';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock('expo-image-manipulator', () => require('@/tests/native/mockPictures'));

const DENSITY = 3;
const JPEG = { format: 'jpg', quality: 0.9 };
const BASE = { uri: 'file:///media/base.jpg', width: 2048, height: 1536 };
const PHOTO = flattenedScene(
  {
    ...editsWith(mark('arrow', [200, 300, 900, 900]), mark('label', [600, 600], { text: 'Crack', size: 60 })),
    quarterTurns: 1,
    crop: { x: 100, y: 200, width: 1001, height: 1600 },
  },
  BASE,
);
const INK = { area: { x: 10, y: 20, width: 200, height: 100 }, scale: 1.5, figures: [] };

const stage = () => screen.getByTestId('raster-stage', { includeHiddenElements: true });
const contentOf = mockPictures.read;
const pass = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

/** As view-shot does: the view's size in pixels, and on iOS a bare path. */
function captureWith(sparePixels) {
  captureRef.mockImplementation(async () => {
    const { width, height } = stage().props.style;
    const size = { width: Math.round(width * DENSITY) + sparePixels, height: Math.round(height * DENSITY) };
    const uri = mockPictures.write('tmp/ReactNative/capture', size);
    return Platform.OS === 'ios' ? decodeURI(uri.replace('file://', '')) : uri;
  });
}

async function start(scene, encoding = JPEG) {
  let outcome;
  await act(async () => void (outcome = Promise.allSettled([rasteriser.render(scene, encoding)])));
  return { ended: outcome.then(([result]) => result) };
}

async function layOut() {
  fireEvent(stage(), 'layout');
  await pass();
}

async function drawn(scene, encoding) {
  const { ended } = await start(scene, encoding);
  await layOut();
  return ended;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(PixelRatio, 'get').mockReturnValue(DENSITY);
  mockPictures.room = undefined;
  captureWith(0);
  render(<RasterStage />);
});

afterEach(() => {
  expect([stagedScene.get(), mockPictures.held]).toEqual([null, 0]);
  jest.useRealTimers();
});

test('a photo is captured once it has loaded, pixel for pixel, with its marks', async () => {
  const { ended } = await start(PHOTO);
  await layOut();
  expect(captureRef).not.toHaveBeenCalled();

  const image = screen.UNSAFE_getByType(Image);
  expect(stage().props).toMatchObject({ collapsable: false, style: { backgroundColor: '#FFFFFF' } });
  expect(image.props).toMatchObject({ fadeDuration: 0, style: { width: 2048 / DENSITY, height: 1536 / DENSITY } });
  expect(image.parent.props.style.transform).toEqual([
    { translateX: expect.closeTo((1536 - 100) / DENSITY) },
    { translateY: expect.closeTo(-200 / DENSITY) },
    { rotate: '90deg' },
    { scale: 1 },
  ]);
  expect(screen.UNSAFE_getAllByType(Path).map(({ props }) => props.d)).toEqual(
    PHOTO.figures.flatMap(({ path }) => path ?? []),
  );
  expect(screen.UNSAFE_getByType(Text).props.children).toBe('Crack');

  fireEvent(image, 'load');
  await pass();
  expect(contentOf((await ended).value)).toEqual({ width: 1001, height: 1600 });
  expect(captureRef.mock.calls[0][1]).toEqual({ ...JPEG, result: 'tmpfile', useRenderInContext: true });
  expect(releaseCapture).toHaveBeenCalledWith(await captureRef.mock.results[0].value);
});

test('a pixel that iOS adds by rounding is cut off', async () => {
  captureWith(1);
  expect(contentOf((await drawn(INK, { format: 'png' })).value)).toEqual({ width: 300, height: 150, format: 'png' });
});

test('the marks cover the whole stage, although its size is no whole number of points', async () => {
  const { ended } = await start({ ...INK, scale: 1 });
  const [frame, svg] = stage()
    .findAll(({ type }) => typeof type === 'string')
    .slice(1);
  expect(frame.props.style).toMatchObject({
    left: 0,
    top: 0,
    width: expect.closeTo(200 / DENSITY),
    height: expect.closeTo(100 / DENSITY),
  });
  expect(StyleSheet.flatten(svg.props.style)).toMatchObject({ width: '100%', height: '100%' });
  await layOut();
  await ended;
});

test.each([
  ['too small', -1],
  ['far too large', 300],
])('a capture that is %s is refused and released', async (_, sparePixels) => {
  captureWith(sparePixels);
  expect((await drawn(INK)).reason.code).toBe('editor.errors.notDrawn');
  expect(releaseCapture).toHaveBeenCalledTimes(1);
});

test.each([
  ['capture', 0, 32],
  ['trimmed copy', 1, 50],
])('a %s that lacks its end is refused, although its size can be read', async (_, sparePixels, room) => {
  captureWith(sparePixels);
  mockPictures.room = room;
  expect(toAppError((await drawn(INK)).reason).code).toBe('common.errors.storageFull');
});

test('a picture that fails to load, or never does, is not captured blank', async () => {
  const broken = await start(PHOTO);
  fireEvent(screen.UNSAFE_getByType(Image), 'error', { nativeEvent: { error: 'Cannot decode' } });
  await pass();
  const silent = await start(PHOTO);
  await layOut();
  await pass(20_000);
  for (const { ended } of [broken, silent]) expect((await ended).reason.code).toBe('editor.errors.notDrawn');
  expect(captureRef).not.toHaveBeenCalled();
});

test('two scenes take the stage in turn', async () => {
  const [first, second] = [await start(INK), await start({ ...INK, scale: 3 })];
  await layOut();
  await layOut();
  expect([contentOf((await first.ended).value).width, contentOf((await second.ended).value).width]).toEqual([300, 600]);
});

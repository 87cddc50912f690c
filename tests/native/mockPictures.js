/** expo-image-manipulator and expo-image for tests. A "picture" is a file with its size and traits as JSON. */
const { randomUUID } = require('node:crypto');
const { Platform } = require('react-native');

const { phoneDisk } = require('./expoFileSystem');

const short = (number) => String.fromCharCode(number >> 8, number & 0xff);

/** A header that states the size, and the ending. */
const FRAMES = {
  jpeg: ({ width, height }) => [`\xff\xd8\xff\xc0\0\x11\x08${short(height)}${short(width)}`, '\xff\xd9'],
  png: ({ width, height }) => [
    `\x89PNG\r\n\x1a\n\0\0\0\rIHDR\0\0${short(width)}\0\0${short(height)}`,
    'IEND\xaeB`\x82',
  ],
};

const mockPictures = {
  /** Native objects that have not been released. */
  held: 0,
  /** Each width that was asked for. */
  resizes: [],
  /** What expo-image has loaded and not been told to forget. */
  cachedOnDisk: [],
  /** While set, the disk has room for only this many bytes of a picture. */
  room: undefined,

  /** iOS rejects a write that does not fit. Android ignores the result of `Bitmap.compress`. */
  write(name, picture, format = 'jpeg') {
    const whole = Buffer.from(FRAMES[format](picture).join(`|${JSON.stringify(picture)}|`), 'latin1');
    if (whole.length > mockPictures.room && Platform.OS === 'ios') throw new Error('There isn’t enough space.');
    return phoneDisk.write(name, whole.subarray(0, mockPictures.room));
  },
  read: (uri) => JSON.parse(phoneDisk.read(uri).toString().split('|').at(-2)),
};

const held = (object) => (mockPictures.held++, { ...object, release: () => mockPictures.held-- });

function manipulate(source) {
  let size;
  const context = held({
    resize: (wanted) => (mockPictures.resizes.push((size = wanted).width), context),
    crop: ({ width, height }) => ((size = { width, height }), context),
    async renderAsync() {
      const picture = { ...(source.picture ?? mockPictures.read(source)), ...size };
      const saveAsync = async (options) => ({
        ...picture,
        uri: mockPictures.write(`Caches/ImageManipulator/${randomUUID()}`, { ...picture, ...options }, options.format),
      });
      return held({ ...picture, picture, saveAsync });
    },
  });
  return context;
}

/** expo-image's, which keeps the shape and never enlarges. */
const Image = {
  async loadAsync({ uri }, { maxWidth, maxHeight }) {
    const { width, height, ...traits } = mockPictures.read(uri);
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    mockPictures.cachedOnDisk.push(uri);
    return held({ picture: { ...traits, width: Math.round(width * scale), height: Math.round(height * scale) } });
  },
  clearDiskCache: async () => void (mockPictures.cachedOnDisk = []),
};

module.exports = { mockPictures, Image, ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg', PNG: 'png' } };

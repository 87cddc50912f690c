/** expo-image-manipulator for tests of its callers. A "picture" is a file with its size and traits as JSON. */
const { randomUUID } = require('node:crypto');
const { Platform } = require('react-native');

const { phoneDisk } = require('./expoFileSystem');

const FRAMES = { jpeg: ['\xff\xd8\xff', '\xff\xd9'], png: ['\x89PNG', 'IEND\xaeB`\x82'] };

const mockPictures = {
  /** Native objects that have not been released. */
  held: 0,
  /** Each width that was asked for. */
  resizes: [],
  /** While set, the disk has room for only this many bytes of a picture. */
  room: undefined,

  /** iOS rejects a write that does not fit. Android ignores the result of `Bitmap.compress`. */
  write(name, picture, format = 'jpeg') {
    const whole = Buffer.from(FRAMES[format].join(`|${JSON.stringify(picture)}|`), 'latin1');
    if (whole.length > mockPictures.room && Platform.OS === 'ios') throw new Error('There isn’t enough space.');
    return phoneDisk.write(name, whole.subarray(0, mockPictures.room));
  },
  read: (uri) => JSON.parse(phoneDisk.read(uri).toString().split('|')[1]),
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

module.exports = { mockPictures, ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg', PNG: 'png' } };

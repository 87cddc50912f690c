import { find, findText, laidOut, pressAndroidBack, settle, startApp, tap, type, until, WINDOWS } from './phoneApp';

import { act, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { DeviceEventEmitter, Platform } from 'react-native';

import { phoneDisk } from './expoFileSystem';

const SLOW = 300_000;
const QUESTIONS = 60;
const FINDING = 'Maß zu groß <b> 🔧';

async function createAudit() {
  await tap('New audit');
  await type(/^Title/, 'Brake lines');
  await type(/^Audited organisation/, 'Example Tubes');
  await tap('Save');
  await tap('Start');
}

async function takePhoto() {
  await tap('Take photo');
  await findText('Done');
  await laidOut();
  await tap('Take photo');
  await find('button', /^Photo 1/);
}

async function shared(button) {
  shareAsync.mockClear();
  await tap(button);
  await findText('Save to folder');
  await act(async () => screen.getAllByRole('button', { name: 'Share' }).at(-1).props.onClick({}));
  await until(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = shareAsync.mock.lastCall;
  return { name: decodeURIComponent(uri.split('/').at(-1)), text: phoneDisk.read(uri).toString() };
}

test(
  'an audit is created, scored with a finding and a photo, completed and exported',
  async () => {
    await startApp(WINDOWS.standing);
    await createAudit();
    await tap(/^6 /, 'radio');
    await type(/^Finding/, FINDING);
    await takePhoto();
    await tap('Done');
    for (let scored = 1; scored < QUESTIONS; scored++) {
      await tap('Next');
      await tap(/^10 /, 'radio');
    }
    await tap(/^Next/);
    await tap('Complete');
    await tap('Complete anyway');
    await find('button', 'Reopen');
    await tap(/^Report/);

    const pdf = await shared('Export PDF');
    expect(pdf.name).toMatch(/Example Tubes.*\.pdf$/);
    for (const part of ['99.3\u00a0%', '>Maß zu groß &lt;b&gt;<', '>🔧<', 'data:image/jpeg;base64,']) {
      expect(pdf.text).toContain(part);
    }
    expect((await shared('Export CSV')).text).toContain(FINDING);
  },
  SLOW,
);

describe('the keyboard', () => {
  const top = 420;
  const endCoordinates = { screenX: 0, screenY: top, width: WINDOWS.lying.width, height: WINDOWS.lying.height - top };
  const announce = (change) =>
    act(async () => {
      for (const when of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
        DeviceEventEmitter.emit(`keyboard${when}${change}`, { endCoordinates });
      }
    });
  async function bottomOf(label) {
    const { y, height } = (await laidOut()).at(-1).findLast(({ props }) => props.accessibilityLabel === label);
    return y + height;
  }

  afterEach(() => announce('Hide'));

  test(
    'covers neither Next, nor Save in a dialog that opens while it is up',
    async () => {
      await startApp();
      await createAudit();
      await find('button', 'Next');
      expect(await bottomOf('Next')).toBeGreaterThan(top);
      await announce('Show');
      expect(await bottomOf('Next')).toBeLessThan(top);

      await tap('Add open point');
      await act(async () => screen.UNSAFE_root.findByType('Modal').props.onShow());
      // Only iOS announces the keyboard again for the dialog's field.
      if (Platform.OS === 'ios') await announce('Show');
      expect(await bottomOf('Save')).toBeLessThan(top);
    },
    SLOW,
  );
});

if (Platform.OS === 'android') {
  test(
    'the back button asks before a form, a dialog or marks are lost, and closes the camera',
    async () => {
      const backInDialog = () =>
        act(async () => screen.UNSAFE_root.findAllByType('Modal').at(-1).props.onRequestClose());
      await startApp();
      await tap('New audit');
      await type(/^Title/, 'Half typed');
      await pressAndroidBack();
      await tap('Discard');

      await createAudit();
      await tap('Add open point');
      await type(/^Description/, 'Half typed');
      await backInDialog();
      await find('button', 'Keep editing');
      await backInDialog();
      expect(screen.getByDisplayValue('Half typed')).toBeTruthy();
      await backInDialog();
      await tap('Discard');

      await takePhoto();
      await tap(/^Edit photo 1/);
      await tap('Rotate');
      await pressAndroidBack();
      await tap('Discard');
      await findText('Done');
      await pressAndroidBack();
      await settle();
      await find('button', 'Next');
    },
    SLOW,
  );
}

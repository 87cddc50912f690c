import { find, findText, laidOut, navigation, startApp, tap, until, WINDOWS } from './phoneApp';

import { recognize } from '@react-native-ml-kit/text-recognition';
import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { read } from '@/services/db/database';
import { inks } from '@/services/db/tables';
import { transcribeInk } from '@/services/ink/inks';
import { mayRecognise } from '@/services/ink/recognitionConsent';
import { addAudit } from '@/tests/support/device';

import { phoneDisk } from './expoFileSystem';
import { layoutFaults } from './layoutFaults';

const SLOW = 300_000;
const QUESTION = 'Allow handwriting recognition?';

const mockPicture = () => phoneDisk.write('Caches/ink.png', 'pixels');
jest.mock('@/services/device/rasteriser', () => ({ rasteriser: { render: async () => mockPicture() } }));

const storedInks = () => read((sql) => inks.select(sql));
const padClosed = () => until(() => expect(screen.queryByLabelText('Handwriting pad')).toBeNull());

async function writeByHand() {
  await tap(/^Write by hand/);
  await laidOut();
  const { handlers } = getByGestureTestId('strokes');
  act(() => {
    handlers.onTouchesDown({ changedTouches: [{ id: 0, x: 10, y: 10 }] });
    handlers.onTouchesUp({ changedTouches: [{ id: 0, x: 90, y: 50 }] });
  });
}

test(
  'ML Kit starts only once the user has agreed, is not asked for again, and stops when the consent is withdrawn',
  async () => {
    recognize.mockResolvedValue({ text: 'Gap' });
    await startApp(WINDOWS.phone);
    const auditId = await act(() => addAudit());
    await act(async () => navigation().navigate('Question', { auditId }));

    await writeByHand();
    await tap('Recognise');
    await findText(QUESTION);
    expect(layoutFaults((await laidOut()).at(-1), Dimensions.get('window'))).toEqual([]);
    await tap('Cancel');
    await tap('Keep as image');
    await padClosed();
    expect(await storedInks()).toHaveLength(1);
    expect(recognize).not.toHaveBeenCalled();

    await writeByHand();
    await tap('Recognise');
    await tap('Allow');
    await padClosed();
    await writeByHand();
    await tap('Recognise');
    await padClosed();
    expect(screen.getByDisplayValue('Gap\nGap')).toBeTruthy();

    await act(async () => navigation().navigate('Settings'));
    await until(async () => expect(await find('switch', /^Allow handwriting/)).toBeChecked());
    await tap(/^Allow handwriting/, 'switch');
    expect(await mayRecognise()).toBe(false);
    const [ink] = await storedInks();
    await expect(transcribeInk({ auditId, slot: ink }, ink, 'en')).rejects.toMatchObject({
      code: 'ink.errors.notAgreed',
    });
    expect(recognize).toHaveBeenCalledTimes(2);
  },
  SLOW,
);

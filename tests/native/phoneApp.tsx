import './wholePhone';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { AuditApp } from '@/app/AuditApp';
import { startApp as openStorage } from '@/hooks/useStartup';
import { read, withConnection } from '@/services/db/database';

import { layOut, loadLayout } from './yogaLayout';

export const WINDOWS = {
  lying: { width: 1180, height: 820 },
  standing: { width: 800, height: 1280 },
  phone: { width: 360, height: 740 },
};

const PATIENCE = { timeout: 30_000 };

export const until = (check) => waitFor(check, PATIENCE);
export const find = (role, name) => screen.findByRole(role, { name }, PATIENCE);
export const findText = async (text) => (await screen.findAllByText(text, {}, PATIENCE))[0];

export async function tap(name, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name, disabled: false, busy: false }, PATIENCE);
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  const fields = await screen.findAllByLabelText(label, {}, PATIENCE);
  await act(async () => fireEvent.changeText(fields.at(-1), text));
}

/** Waits for what the database has been asked, and for what that asks in turn. */
export async function settle() {
  for (let round = 0; round < 3; round++) await act(() => read(async () => {}));
}

export const pressAndroidBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

function turnTo(size) {
  const window = { scale: 2, fontScale: 1, ...size };
  act(() => Dimensions.set({ window, screen: window }));
}

/** Lays the app out and tells its views of their sizes, until what they draw then has its place too. */
export async function laidOut() {
  for (let round = 0; ; round++) {
    await settle();
    const layers = layOut(screen.toJSON(), Dimensions.get('window'));
    if (round === 2) return layers;
    await act(async () => {
      for (const { props, layout } of layers.flat()) props.onLayout?.({ nativeEvent: { layout }, persist() {} });
    });
  }
}

export async function startApp(size = WINDOWS.lying) {
  await loadLayout();
  turnTo(size);
  openStorage();
  // An earlier test's queries are still held, and must not pass for this disk's.
  await withConnection(async () => {}, { replacesData: true });
  render(<AuditApp />);
  await find('heading', 'Audits');
}

export const navigation = () =>
  screen.UNSAFE_root.findAll(({ props }) => props.navigation && props.route).at(-1).props.navigation;

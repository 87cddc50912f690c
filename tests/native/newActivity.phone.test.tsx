import { find, findText, settle, startApp, tap, type } from './phoneApp';

import { render, screen } from '@testing-library/react-native';
import { Linking, Platform, RootTagContext } from 'react-native';

import { AuditApp } from '@/app/AuditApp';

import { phoneDisk } from './expoFileSystem';

const SLOW = 300_000;

let rootTag = 1;

/** A new Android activity or iOS scene mounts the app again, in a runtime whose modules keep their state. */
async function remount() {
  screen.unmount();
  render(
    <RootTagContext value={(rootTag += 10)}>
      <AuditApp />
    </RootTagContext>,
  );
  await settle();
}

test(
  'a remounted app has its data, asks no question of a screen that is gone, and takes the file that it is opened with',
  async () => {
    await startApp();
    await tap('New audit');
    await type(/^Title/, 'Brake lines');
    await type(/^Audited organisation/, 'Example Tubes');
    await tap('Save');
    await tap('Start');
    await tap(/^6 /, 'radio');
    await type(/^Finding/, 'Gauge overdue');

    await remount();
    await tap(/^Delete audit/);
    await find('button', 'Cancel');

    await remount();
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
    await tap(/^Brake lines/);
    await tap('Resume');
    await find('button', 'Next');
    expect(await screen.findByDisplayValue('Gauge overdue')).toBeTruthy();

    const handOver =
      Platform.OS === 'ios' ? (name, text) => phoneDisk.write(`Documents/Inbox/${name}`, text) : phoneDisk.provide;
    Linking.getInitialURL.mockResolvedValue(handOver('Plan.pdf', '%PDF-1.4'));
    await remount();
    await findText(/Plan\.pdf/);
  },
  SLOW,
);

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { reportCrash } from '@/services/crashReports';

import { ScreenBoundary } from './ScreenBoundary';

jest.mock('@/services/crashReports', () => ({ reportCrash: jest.fn(async () => {}) }));
jest.mock('@/services/db/database', () => ({}));

const Stack = createNativeStackNavigator();
const failure = new TypeError('No such slot');
let broken;

function Fragile() {
  if (broken) throw failure;
  return <Text>The notes</Text>;
}

beforeEach(async () => {
  broken = true;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name: 'Notes' }] }}>
      <Stack.Navigator screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}>
        <Stack.Screen name="Home">{() => <Text>The audits</Text>}</Stack.Screen>
        <Stack.Screen name="Notes" component={Fragile} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await screen.findByText('This screen could not be shown');
});

test.each(['Go to the audits', 'Back'])('a crashed screen is reported, and "%s" leads away from it', async (name) => {
  expect(reportCrash).toHaveBeenCalledWith(failure);
  fireEvent.press(screen.getByRole('button', { name }));
  expect(await screen.findByText('The audits')).toBeVisible();
  expect(screen.queryByText('This screen could not be shown')).toBeNull();
});

test('a crashed screen can be tried again', async () => {
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('The notes')).toBeVisible();
});

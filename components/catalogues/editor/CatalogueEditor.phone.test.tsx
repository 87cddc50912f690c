import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { Overlays } from '@/components/ui/Overlays';
import { blankSettings } from '@/domain/catalogues/draft';
import { saveCatalogue } from '@/services/catalogues/customCatalogues';
import { element } from '@/tests/support/catalogues';

import { CatalogueEditor } from './CatalogueEditor';

jest.mock('@/services/catalogues/customCatalogues', () => ({ saveCatalogue: jest.fn(async () => {}) }));

// Jest's scroll view has no native side, of which Reanimated warns.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

jest.useFakeTimers();

const Stack = createNativeStackNavigator();

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('on a phone, an element opens its questions, and a moved question is saved in its new place', async () => {
  const content = element('A', { a1: [], a2: [] });
  const questions = content.questions.map((question) => ({ ...question, id: question.number }));
  const draft = { ...blankSettings('Dies', 'en'), elements: [{ ...content, id: 'A', questions }] };
  render(
    <GestureHandlerRootView>
      <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Editor' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List">{() => null}</Stack.Screen>
          <Stack.Screen name="Editor">
            {() => <CatalogueEditor familyId="dies" draft={draft} versions={[]} />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
      <Overlays />
    </GestureHandlerRootView>,
  );

  await press(/^A Element A/);
  expect(screen.queryByLabelText('Name')).toBeNull();
  await press(/^More actions: a1/);
  await press('Move down');
  await waitFor(() => expect(screen.getAllByText(/in order\?$/)[0]).toHaveTextContent(/^a2/));
  await press('Save');
  await waitFor(() => expect(screen.queryByText('Edit catalogue')).toBeNull());
  expect(saveCatalogue).toHaveBeenCalledWith(
    { ...draft, elements: [{ ...draft.elements[0], questions: [questions[1], questions[0]] }] },
    'dies',
  );
});

import { router } from 'expo-router';
import { screen, waitFor } from 'expo-router/testing-library';
import { SafeAreaView } from 'react-native-safe-area-context';
import { newOffice, openAs } from './support/app';

const edges = () => screen.UNSAFE_getAllByType(SafeAreaView).at(-1)?.props.edges;

test("a phone's screen keeps clear of the home bar only where the tab bar does not", async () => {
  await openAs((await newOffice()).manager);
  expect(edges()).toEqual(['top', 'right', 'left']);

  router.push('/tasks/new');
  await screen.findByRole('button', { name: 'Assign' });
  await waitFor(() => expect(edges()).toEqual(['top', 'right', 'bottom', 'left']));
});

import { router } from 'expo-router';
import { screen, waitFor } from 'expo-router/testing-library';
import { device } from '@/lib/sync/device';
import { useWaitingLink } from '@/stores/waiting-link-store';
import { draft, route, toUser } from '../../../server/test/support/office';
import { newOffice, openApp, openAs, signIn } from './support/app';
import { network } from './support/network';

const refreshes = () => network.sent.filter((call) => call === 'POST /auth/refresh');
const tokens = () => device.signedIn().credentials.session.tokens!;

test('signing in opens the Inbox, with what is waiting', async () => {
  const { clerk, manager } = await newOffice();
  await route(clerk, await draft(clerk, { title: 'Flood relief funds' }), [toUser(manager)]);
  await openApp();
  await signIn(manager);
  expect(await screen.findByText('Flood relief funds')).toBeOnTheScreen();
  expect(screen).toHavePathname('/inbox');
});

test('a link that arrives while Sign-in is open waits for it', async () => {
  const { manager } = await newOffice();
  await openApp();
  await screen.findByLabelText('Email');
  router.navigate('/dashboard');
  await waitFor(() => expect(useWaitingLink.getState().href).toBe('/dashboard'));
  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  await signIn(manager);
  await waitFor(() => expect(screen).toHavePathname('/dashboard'));
});

test('a 401 is met with one refresh, and the user stays signed in', async () => {
  const { clerk, manager } = await newOffice();
  await openAs(manager);
  await screen.findByText('Nothing waiting for you');
  tokens().accessToken = 'expired';
  await route(clerk, await draft(clerk, { title: 'Flood relief funds' }), [toUser(manager)]);
  expect(await screen.findByText('Flood relief funds')).toBeOnTheScreen();
  expect(refreshes()).toHaveLength(1);
});

test('a 401 whose one refresh is refused returns to Sign-in', async () => {
  const { manager } = await newOffice();
  await openAs(manager);
  await manager.post('/auth/logout', { refreshToken: tokens().refreshToken });
  await device.signedIn().engine.syncQuietly();
  expect(await screen.findByText('Your sign-in has ended. Sign in again to continue.')).toBeOnTheScreen();
  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  expect(refreshes()).toHaveLength(1);
});

import '@/index';
import { join } from 'node:path';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { addNetworkStateListener } from 'expo-network';
import { cleanup, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { device } from '@/lib/sync/device';
import { createOffice, type Person } from '../../../../server/test/support/office';
import { network } from './network';

export const newOffice = () => createOffice(process.env.STAND_IN_URL!);

export async function openApp(initialUrl = '/') {
  await device.start();
  await device.setServerUrl(process.env.STAND_IN_URL!);
  renderRouter(join(__dirname, '../../../app'), { initialUrl });
  expect(setTimeout).not.toHaveProperty('clock');
}

export async function leaveApp() {
  cleanup();
  await device.signOut();
}

export const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function signIn({ email, password }: Pick<Person, 'email' | 'password'>) {
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
}

/** Signs in on the real screen, which leads on to `path`. */
export async function openAs(person: Person, path = '/inbox') {
  await openApp(path);
  await signIn(person);
  await waitFor(() => expect(screen).toHavePathname(path));
  await waitFor(() => expect(device.stores.status.getState().lastSyncAt).not.toBeNull());
}

/** Ends a loss of signal, and tells the app as the system would. */
export function reconnect() {
  network.connected = true;
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: true });
}

export function fileOnDevice(content: Uint8Array) {
  const file = new File(Paths.cache, `picked-${Math.random()}`);
  file.write(content);
  return file.uri;
}

/** Presses "Add files", and chooses this one in the system's picker. */
export async function addFile(name: string, content: Uint8Array) {
  const assets = [{ name, uri: fileOnDevice(content), lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  await press('Add files');
}

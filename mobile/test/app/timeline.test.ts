import { useCameraPermissions } from 'expo-camera';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { linkedDocumentId } from '@/lib/slip/links';
import { draft, route, toUser } from '../../../server/test/support/office';
import { fileOnDevice, newOffice, openAs, press } from './support/app';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-camera', () => ({
  useCameraPermissions: jest.fn(),
  CameraView: (props: object) =>
    require('react').createElement(require('react-native').View, { ...props, testID: 'camera' }),
}));

const cameraIs = (granted: boolean) =>
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([{ granted, canAskAgain: false }, jest.fn(), jest.fn()] as never);

test('a step reads as one sentence, and its slip goes to the printer and the share sheet', async () => {
  const { clerk, manager } = await newOffice();
  const { id, refNo } = await route(clerk, await draft(clerk), [toUser(manager)], { note: '<b>Urgent</b>' });
  await openAs(clerk, `/documents/${id}/timeline`);
  const sentence = new RegExp(
    `^${clerk.name} routed it to ${manager.name} on .*\\. Not opened\\. .*Note: <b>Urgent</b>$`,
  );
  expect(await screen.findByLabelText(sentence)).toBeOnTheScreen();

  await press('Routing slip');
  await press('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  const { html } = jest.mocked(printAsync).mock.lastCall![0];
  expect(html).toContain('<svg');
  expect(html).toContain('&#60;b&#62;Urgent');

  const uri = fileOnDevice(new TextEncoder().encode('%PDF-1.4'));
  jest.mocked(printToFileAsync).mockResolvedValueOnce({ uri, numberOfPages: 1 });
  await screen.findByRole('button', { name: 'Print', busy: false });
  await press('Share as PDF');
  await waitFor(() => expect(new File(uri).exists).toBe(false));
  expect(jest.mocked(shareAsync).mock.lastCall![0]).toContain(`${refNo}-slip.pdf`);
});

test("the camera opens a slip's document, and refuses any other code", async () => {
  const { clerk } = await newOffice();
  const { id } = await draft(clerk);
  cameraIs(true);
  await openAs(clerk, '/scan');
  const scan = async (data: string) =>
    fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data });
  await scan(`https://example.org/app/documents/${id}`);
  expect(await screen.findByText('This is not a link to a document on your server')).toBeOnTheScreen();
  await scan(`${process.env.STAND_IN_URL}/app/documents/${id}`);
  await waitFor(() => expect(screen).toHavePathname(`/documents/${id}`));
});

test('a denied camera is explained, and the link can still be typed', async () => {
  cameraIs(false);
  await openAs((await newOffice()).clerk, '/scan');
  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Link on the slip')).toBeOnTheScreen();
});

test.each([
  ['https://office.example/app/documents/Ab1', 'Ab1'],
  [' HTTPS://Office.Example/app/documents/Ab1/timeline?from=mail\r\n', 'Ab1'],
  ['docflow://documents/Ab1', 'Ab1'],
  ['https://office.example.net/app/documents/Ab1', null],
  ['https://office.example@example.net/app/documents/Ab1', null],
  ['https://office.example/app/documents/Ab1/../../admin', null],
  ['https://office.example/app/documents/', null],
  ['', null],
])('the link %j names the document %j', (text, id) => {
  expect(linkedDocumentId(text, 'https://office.example')).toBe(id);
});

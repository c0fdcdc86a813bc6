import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DateField, Overlays, Sheet, ShowMore, Text } from '@/components/ui';
import { translateMessage } from '@/lib/i18n';

const show = (element: ReactElement) =>
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Overlays />
      {element}
    </SafeAreaInsetsContext>,
  );

test.each([0, 23])(
  "the system's calendar gives back the day that was tapped, at %i o'clock too",
  async (hour) => {
    const onChange = jest.fn();
    show(<DateField label="Deadline" value="2027-03-01" onChange={onChange} />);
    fireEvent.press(screen.getByRole('button', { name: /^Deadline:/ }));
    const calendar = await waitFor(() => screen.UNSAFE_getByType(DateTimePicker));
    expect(calendar.props.value.getDate()).toBe(1);

    act(() => calendar.props.onValueChange({}, new Date(2027, 11, 31, hour, 30)));
    if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onChange.mock.calls).toEqual([['2027-12-31']]);
  },
);

test('a sheet with typed text closes only after a yes', async () => {
  const onClose = jest.fn();
  show(<Sheet title="Note" dirty onClose={onClose} />);
  const closeAndAnswer = async (answer: string) => {
    fireEvent.press(await screen.findByRole('button', { name: 'Close' }));
    fireEvent.press(await screen.findByRole('button', { name: answer }));
  };

  await closeAndAnswer('Keep editing');
  await closeAndAnswer('Discard');
  // The question is off the screen before its sheet is told to close.
  expect(onClose).not.toHaveBeenCalled();
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test("a name inside the server's message stays as it was typed", () => {
  const message = 'R&D: v2.0 {{count}} $t(common:save) <b> is taken';
  expect(translateMessage(message)).toBe(message);
});

test('a long list shows its first few, and more at each press until there are none left', () => {
  render(
    <ShowMore items={[1, 2, 3]} first={2}>
      {(shown) => <Text>{shown.join()}</Text>}
    </ShowMore>,
  );
  expect(screen.getByText('1,2')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Show more' }));
  expect(screen.getByText('1,2,3')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show more' })).toBeNull();
});

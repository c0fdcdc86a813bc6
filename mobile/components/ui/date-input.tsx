import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { formatDate } from '@/lib/format/dates';
import { Button } from './button';
import { PickerBox } from './picker-box';
import { Sheet } from './sheet';

export interface DateInputProps {
  label: string;
  error?: string;
  /** `YYYY-MM-DD`, or an empty string for none. */
  value: string;
  onChange(date: string): void;
  min?: string;
}

// The system's calendar works in the device's zone, so a plain date goes in and out by its local parts.
const atLocalNoon = (date: string): Date => new Date(`${date}T12:00:00`);
const plainDateOf = (local: Date): string =>
  new Date(Date.UTC(local.getFullYear(), local.getMonth(), local.getDate())).toISOString().slice(0, 10);

export function DateInput({ label, error, value, onChange, min }: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [shown, setShown] = useState<string | null>(null);
  const close = (): void => setShown(null);
  const pick = (date: string): void => {
    close();
    onChange(date);
  };
  const range = { mode: 'date', minimumDate: min ? new Date(`${min}T00:00:00`) : undefined } as const;

  // Android's picker is a dialog of its own; iOS's is a view, which needs a sheet around it.
  const calendar = (date: string): ReactElement =>
    Platform.OS === 'android' ? (
      <DateTimePicker
        {...range}
        value={atLocalNoon(date)}
        onValueChange={(_, picked) => pick(plainDateOf(picked))}
        onDismiss={close}
      />
    ) : (
      <Sheet title={label} onClose={close} footer={<Button label={t('done')} onPress={() => pick(date)} />}>
        <DateTimePicker
          {...range}
          display="inline"
          themeVariant={scheme}
          accentColor={colors.accent}
          value={atLocalNoon(date)}
          onValueChange={(_, picked) => setShown(plainDateOf(picked))}
        />
      </Sheet>
    );

  return (
    <>
      <PickerBox
        label={label}
        error={error}
        chosen={value ? formatDate(value) : undefined}
        placeholder={t('chooseDate')}
        icon="event"
        onPress={() => setShown(value || min || plainDateOf(new Date()))}
      />
      {shown && calendar(shown)}
    </>
  );
}

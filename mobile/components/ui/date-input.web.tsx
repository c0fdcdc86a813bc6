import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { size, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { fonts } from '@/lib/fonts/inter';
import type { DateInputProps } from './date-input';
import { useFieldBox } from './field';

export function DateInput({ label, error, value, onChange, min }: DateInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({ error, focused });
  return (
    <View style={[box, { flex: 1 }]}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={!!error}
        value={value}
        min={min}
        max="9999-12-31"
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          height: size.target,
          padding: 0,
          border: 0,
          outline: 0,
          background: 'none',
          colorScheme: scheme,
          color: value ? colors.text : colors.textMuted,
          fontFamily: fonts.regular.fontFamily,
          fontSize: typography.input.fontSize,
        }}
      />
    </View>
  );
}

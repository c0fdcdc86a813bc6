import { limits } from '@docflow/domain';
import { useId, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import { Box } from './bare';
import { Field, useFieldBox, type FieldProps } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { textStyle } from './text';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** The bare input. The box around it shows the focus. */
function Input({
  onFocusChange,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps & { onFocusChange(focused: boolean): void }): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      keyboardAppearance={scheme}
      // It grows with its text. If it could scroll, iOS would not bring it above the keyboard.
      scrollEnabled={props.multiline ? false : undefined}
      onFocus={(event) => {
        onFocusChange(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        onFocusChange(false);
        onBlur?.(event);
      }}
      style={[styles.input, props.multiline && styles.area, style]}
      {...props}
    />
  );
}

export type TextFieldProps = FieldProps & InputProps;

export function TextField({
  label,
  hint,
  error,
  optional,
  secureTextEntry,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const box = useFieldBox({ error, focused });
  return (
    <Field label={label} hint={hint} error={error} optional={optional} noteId={noteId}>
      <Box style={box}>
        <Input
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          secureTextEntry={secureTextEntry && !revealed}
          onFocusChange={setFocused}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'visibility-off' : 'visibility'}
            label={t(revealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setRevealed(!revealed)}
            style={styles.end}
          />
        )}
      </Box>
    </Field>
  );
}

interface SearchFieldProps extends InputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...input }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({ focused });
  return (
    <Box style={[box, styles.search]}>
      <Icon name="search" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={limits.search}
        onFocusChange={setFocused}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close"
          label={t('clearSearch')}
          onPress={() => input.onChangeText('')}
          style={styles.end}
        />
      )}
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    ...textStyle('input'),
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingVertical: space.sm,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  area: { minHeight: size.textArea, paddingVertical: space.md, textAlignVertical: 'top' },
  search: {
    minHeight: size.target,
    borderWidth: 0,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  end: { marginRight: -space.md },
}));

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { Column, Row } from './stack';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  optional,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="label" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {optional && (
          <Text variant="caption" color="textMuted">
            {t('optional')}
          </Text>
        )}
      </Row>
      {children}
      {!!error && (
        <Text id={noteId} role="alert" variant="small" color="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text id={noteId} variant="small" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** The outline that every kind of field shares. */
export function useFieldBox(state: { error?: string; focused?: boolean }): ViewStyle[] {
  const styles = useStyles();
  return [styles.box, state.focused ? styles.focused : {}, state.error ? styles.invalid : {}];
}

const useStyles = themedStyles((colors) => ({
  label: { flexShrink: 1 },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: size.line,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 ${size.line}px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
}));

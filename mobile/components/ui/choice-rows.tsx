import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { Icon } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChoiceProps {
  label: string;
  description?: string;
  checked: boolean;
  onChange(checked: boolean): void;
  disabled?: boolean;
  /** No side padding, for a row that is not inside a RowGroup. */
  flush?: boolean;
}

interface ChoiceRowProps extends ChoiceProps {
  role: 'checkbox' | 'radio' | 'switch';
  before?: ReactNode;
  after?: ReactNode;
}

function ChoiceRow({
  role,
  before,
  after,
  label,
  description,
  checked,
  onChange,
  disabled,
  flush,
}: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, !flush && styles.inset]}
    >
      {before}
      <Column fill gap="xxs">
        <Text>{label}</Text>
        {!!description && (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        )}
      </Column>
      {after}
    </Touchable>
  );
}

const marks = {
  checkbox: { on: 'check-box', off: 'check-box-outline-blank' },
  radio: { on: 'radio-button-checked', off: 'radio-button-unchecked' },
} as const;

function MarkedRow(props: ChoiceProps & { role: keyof typeof marks }): ReactElement {
  const { on, off } = marks[props.role];
  const mark = (
    <Icon
      name={props.checked ? on : off}
      color={props.checked ? 'accent' : 'textMuted'}
      size={size.iconLarge}
    />
  );
  return <ChoiceRow {...props} before={mark} />;
}

export const CheckboxRow = (props: ChoiceProps): ReactElement => <MarkedRow {...props} role="checkbox" />;

export const RadioRow = (props: ChoiceProps): ReactElement => <MarkedRow {...props} role="radio" />;

/** The whole row is the switch, so its track is drawn: a control nested in a control is announced twice. */
export function SwitchRow(props: ChoiceProps): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, props.checked && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return <ChoiceRow {...props} role="switch" after={track} />;
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  inset: { paddingHorizontal: space.lg },
  track: {
    width: size.control,
    padding: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: size.iconLarge,
    height: size.iconLarge,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
  },
}));

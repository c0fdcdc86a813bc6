import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { Box } from './bare';
import { Field } from './field';
import { Icon, type IconName } from './icon';
import { OptionSheet, type Option } from './option-sheet';
import type { SelectProps } from './select';
import { Row } from './stack';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  icon?: IconName;
  endIcon?: IconName;
}

/** The pill is smaller than its target, which keeps the full height for a thumb. */
export function Chip({ label, selected, icon, endIcon, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'accent' : 'textSecondary';
  return (
    <Touchable {...props} style={styles.target}>
      <Box style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={size.iconSmall} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {endIcon && <Icon name={endIcon} size={size.iconSmall} color={color} />}
      </Box>
    </Touchable>
  );
}

export function ToggleChip({
  label,
  checked,
  onChange,
}: {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}): ReactElement {
  return (
    <Chip
      role="checkbox"
      aria-checked={checked}
      label={label}
      selected={checked}
      icon={checked ? 'check' : undefined}
      onPress={() => onChange(!checked)}
    />
  );
}

interface FilterChipProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** A filter that is either off ("All") or one of its options. */
export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        aria-label={`${label}: ${chosen?.label ?? t('all')}`}
        label={chosen?.label ?? label}
        selected={!!chosen}
        endIcon="expand-more"
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet<Value | ''>
          title={label}
          options={[{ value: '', label: t('all') }, ...options]}
          value={value ?? ''}
          onChange={(next) => onChange(next || undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** A field with so few options that all of them show. */
export function ChoiceChips<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: SelectProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label} style={{ rowGap: 0 }}>
        {options.map((option) => {
          const checked = option.value === value;
          return (
            <Chip
              key={option.value}
              role="radio"
              aria-checked={checked}
              label={option.label}
              selected={checked}
              icon={checked ? 'check' : undefined}
              onPress={() => onChange(option.value)}
            />
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: size.target, maxWidth: '100%', justifyContent: 'center', borderRadius: radius.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm - size.line,
    borderRadius: radius.pill,
    borderWidth: size.line,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  label: { flexShrink: 1 },
}));

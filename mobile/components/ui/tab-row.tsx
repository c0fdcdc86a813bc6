import type { ReactElement } from 'react';
import { size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { Box } from './bare';
import { Count } from './badge';
import { Text } from './text';
import { Touchable } from './touchable';

interface TabRowProps<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function TabRow<Value extends string>({ tabs, value, onChange }: TabRowProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Box role="tablist" style={styles.row}>
      {tabs.map(({ value: own, label, count = 0 }) => (
        <Touchable
          key={own}
          role="tab"
          aria-selected={own === value}
          aria-label={count ? `${label}, ${count}` : label}
          onPress={() => onChange(own)}
          style={[styles.tab, own === value && styles.selected]}
        >
          <Text
            weight="semibold"
            color={own === value ? 'accent' : 'textMuted'}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
          <Count value={count} />
        </Touchable>
      ))}
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', borderBottomWidth: size.line, borderColor: colors.border },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    marginBottom: -size.line,
    borderBottomWidth: size.stroke,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
  label: { flexShrink: 1 },
}));

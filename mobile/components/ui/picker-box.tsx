import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useFieldBox } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface PickerBoxProps {
  label: string;
  chosen: string | undefined;
  placeholder: string;
  icon: IconName;
  error?: string;
  onPress(): void;
}

/** A field that shows a choice and opens a picker. */
export function PickerBox({
  label,
  chosen,
  placeholder,
  icon,
  error,
  onPress,
}: PickerBoxProps): ReactElement {
  const box = useFieldBox({ error });
  return (
    <Touchable aria-label={`${label}: ${chosen ?? placeholder}`} onPress={onPress} style={[box, styles.box]}>
      <Text variant="input" color={chosen ? 'text' : 'textMuted'} style={styles.value}>
        {chosen ?? placeholder}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexShrink: 1 },
  value: { flex: 1, paddingVertical: space.sm },
});

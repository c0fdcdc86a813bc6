import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { radius, size } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).map(([letter]) => letter);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}

export function Avatar({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.disc}>
      <Text variant="label" color="neutral" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    width: size.avatar,
    height: size.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.neutralSoft,
  },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Row, Text } from '@/components/ui';
import { size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { MAX_ZOOM, MIN_ZOOM, withinZoom } from './zoom';

const STEP = Math.SQRT2;

interface ZoomBarProps {
  zoom: number;
  onZoom(zoom: number): void;
  position?: string;
}

export function ZoomBar({ zoom, onZoom, position }: ZoomBarProps): ReactElement {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const percent = Math.round(zoom * 100);
  return (
    <Row gap="xs" style={styles.bar}>
      <Column fill>
        <Text variant="label" color="textSecondary">
          {position}
        </Text>
      </Column>
      <IconButton
        icon="zoom-out"
        label={t('viewer.zoomOut')}
        disabled={percent <= MIN_ZOOM * 100}
        onPress={() => onZoom(withinZoom(zoom / STEP))}
      />
      <Text variant="label" color="textSecondary" align="center" style={styles.percent}>
        {`${percent}%`}
      </Text>
      <IconButton
        icon="zoom-in"
        label={t('viewer.zoomIn')}
        disabled={percent >= MAX_ZOOM * 100}
        onPress={() => onZoom(withinZoom(zoom * STEP))}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { padding: space.xs, paddingLeft: space.lg, borderTopWidth: size.line, borderColor: colors.border },
  percent: { minWidth: size.target },
}));

import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { spacing } from '../../constants/theme';
import { TOOLS } from '../../constants/tools';
import { useStores } from '../../context/StoresContext';
import { getVisibleToolIds } from '../../domain/menu';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsTablet } from '../../hooks/useIsTablet';
import { Card, IconBadge, Text } from '../common';

const TILE_MARGIN = 5;
const MIN_TILE_WIDTH = 120;

export function ToolGrid(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toolIds = useStore(useStores().settings, useShallow(getVisibleToolIds));
  const { width, fontScale } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const isTablet = useIsTablet();
  const fittingColumnCount = Math.floor(
    width / (MIN_TILE_WIDTH * Math.max(1, fontScale)),
  );
  const columnCount = clamp(fittingColumnCount, 2, isLandscape ? 5 : 3);
  return (
    <View style={styles.grid}>
      {toolIds.map(toolId => (
        <View key={toolId} style={{ width: `${100 / columnCount}%` }}>
          <Card
            variant="flush"
            onPress={() => navigation.navigate(TOOLS[toolId].routeName)}
            style={[styles.tile, isTablet && styles.tabletTile]}
          >
            <IconBadge
              icon={TOOLS[toolId].icon}
              accent={TOOLS[toolId].accent}
              size={isTablet ? 72 : 48}
            />
            <Text
              variant={isTablet ? 'body' : 'caption'}
              weight="semibold"
              align="center"
            >
              {t(`tools.${toolId}`)}
            </Text>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 10,
    margin: TILE_MARGIN,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  tabletTile: { gap: spacing.lg, paddingVertical: spacing.xxl },
});

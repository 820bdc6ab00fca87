import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenTool } from '../../common/routes/useOpenTool';
import { TOOL_APPEARANCES } from '../../common/tools/toolAppearances';
import { TOOL_IDS } from '../../domain/history/HistoryEntry';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { KEY_GAP, RADII } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/ThemeContext';
import { Touchable } from '../../ui/Touchable';
import { useIsTextLarge } from '../../ui/useIsTextLarge';

export function ToolGrid(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openTool = useOpenTool();
  const width = useIsTextLarge() ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {TOOL_IDS.map((tool) => (
        <Touchable
          key={tool}
          label={t(`tools.${tool}`)}
          onPress={() => openTool(tool)}
          style={[styles.tile, { width, backgroundColor: colors.surface }]}
        >
          <IconTile {...TOOL_APPEARANCES[tool]} />
          <Text variant="label" style={styles.name}>
            {t(`tools.${tool}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: KEY_GAP },
  tile: {
    flexGrow: 1,
    minHeight: 60,
    paddingStart: 10,
    paddingEnd: 8,
    paddingVertical: 6,
    borderRadius: RADII.key,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  name: { flex: 1 },
});

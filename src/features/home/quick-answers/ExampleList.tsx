import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../common/formatting/useFormatters';
import { TOOL_APPEARANCES } from '../../../common/tools/toolAppearances';
import { RowGroup } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { IconTile } from '../../../ui/IconTile';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { isRightToLeftText } from './isRightToLeftText';
import { listExamples } from './listExamples';

/** Shown when a query matches nothing. */
export function ExampleList({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  useAnnouncement(t('common.noMatches'));
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="bodyStrong">
          {t('common.noMatches')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('quickAnswers.examplesHint')}
        </Text>
      </View>
      <RowGroup>
        {listExamples({ ...formatters, t }).map(({ tool, query }) => (
          <ListRow
            key={tool}
            title={isRightToLeftText(query) ? query : formatters.formatMath(query)}
            subtitle={t(`tools.${tool}`)}
            leading={<IconTile {...TOOL_APPEARANCES[tool]} />}
            trailing={<Icon source={ArrowUpLeft} color="textMuted" size={18} isDirectional />}
            onPress={() => onSelect(query)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 4, paddingHorizontal: 4, gap: 2 },
});

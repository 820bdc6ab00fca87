import Megaphone from 'lucide-react-native/icons/megaphone';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { rowStyles } from '../../ui/rowStyles';
import { ToolScreen } from '../../ui/screen/ToolScreen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { ATTRIBUTIONS } from './attributions';

const APP_NAME = 'Multi Tool';

const PRIVACY_TOPICS = [
  { topic: 'records', icon: Smartphone, hue: 'green' },
  { topic: 'recognition', icon: ScanLine, hue: 'blue' },
  { topic: 'ads', icon: Megaphone, hue: 'orange' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <ToolScreen title={t('about.title')}>
      <View style={styles.identity}>
        <Image aria-hidden source={require('../../../assets/icon.png')} style={styles.icon} />
        <Text variant="heading">{APP_NAME}</Text>
        <Text variant="caption" color="textMuted">
          {t('about.version', { version: appVersion })}
        </Text>
      </View>

      <SectionHeader title={t('about.privacy')} />
      <RowGroup>
        {PRIVACY_TOPICS.map(({ topic, icon, hue }) => (
          <View key={topic} style={[rowStyles.row, styles.topic]}>
            <IconTile hue={hue} content={icon} />
            <Text style={rowStyles.fill}>{t(`about.privacyTopics.${topic}`)}</Text>
          </View>
        ))}
      </RowGroup>

      <SectionHeader title={t('about.attributions')} />
      <RowGroup>
        {ATTRIBUTIONS.map(({ name, notice }) => (
          <View key={name} accessible style={rowStyles.row}>
            <View style={rowStyles.fill}>
              <Text>{name}</Text>
              <Text variant="caption" color="textMuted">
                {notice}
              </Text>
            </View>
          </View>
        ))}
      </RowGroup>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: 8, alignItems: 'center', gap: 2 },
  icon: { width: 88, height: 88, marginBottom: 10, borderRadius: RADII.card },
  topic: { paddingVertical: 12 },
});

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** The header of a pushed screen: Back, the title and icon buttons. */
export function StackHeader({
  title,
  actions,
}: {
  title: string;
  actions?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        isDirectional
        onPress={() => navigation.goBack()}
      />
      <Text role="heading" variant="header" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: 8, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingHorizontal: 4 },
});

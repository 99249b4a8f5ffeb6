import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { space } from '@/constants/theme';
import { t } from '@/src/i18n';

interface MissingSettingsProps {
  names: string[];
}

export function MissingSettings({ names }: MissingSettingsProps): ReactNode {
  return (
    <View style={styles.screen}>
      <Text role="alert">{[t('common.missingSettings'), ...names].join('\n')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { usePolicyPages } from '@/src/hooks/usePolicyPages';

export function PolicyPages(): ReactNode {
  const { t } = useTranslation();
  const open = usePolicyPages();
  return (
    <View style={styles.row}>
      <ActionButton isSmall mode="text" label={t('account.privacy')} run={open.privacy} />
      <ActionButton isSmall mode="text" label={t('account.deletion')} run={open.deletion} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: 'auto' },
});

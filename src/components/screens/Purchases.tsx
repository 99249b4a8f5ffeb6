import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, space, TOUCH_TARGET } from '@/constants/theme';
import type { Purchase } from '@/core/purchases';
import { AccountGate } from '@/src/components/account/AccountGate';
import { PurchaseList } from '@/src/components/purchases/PurchaseList';
import { Field } from '@/src/components/ui/Field';
import { Icon } from '@/src/components/ui/Icon';
import { Page } from '@/src/components/ui/Page';
import { Placeholder } from '@/src/components/ui/Placeholder';
import { usePurchases } from '@/src/hooks/usePurchases';

export function Purchases(): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const filter = useDeferredValue(typed.trim());
  const view = usePurchases(filter);
  const list = useRef<FlashListRef<Purchase>>(null);
  useEffect(() => list.current?.scrollToTop(), [filter]);

  const field = (filter !== '' || Boolean(view.purchases?.length)) && (
    <View style={styles.filter}>
      <Field
        value={typed}
        onChangeText={setTyped}
        placeholder={t('purchases.filter')}
        autoCorrect={false}
        clearButtonMode="always"
        contentStyle={styles.text}
      />
      <View style={styles.lens}>
        <Icon name="search" color={palette.muted} />
      </View>
    </View>
  );
  const empty = (
    <Placeholder icon="receipt" title={filter ? t('purchases.noMatch', { filter }) : t('purchases.empty')} />
  );

  return (
    <Page
      isTab
      title={t('purchases.title')}
      tool={view.purchases && { icon: 'refresh', label: t('common.refresh'), ...view.refresh }}
      top={field}
    >
      <AccountGate prompt={t('account.purchases')}>
        <PurchaseList ref={list} view={view} highlight="count" empty={empty} />
      </AccountGate>
    </Page>
  );
}

const styles = StyleSheet.create({
  filter: { justifyContent: 'center' },
  text: { paddingHorizontal: TOUCH_TARGET },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
});

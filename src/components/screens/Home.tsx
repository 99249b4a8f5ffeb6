import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { CART } from '@/core/destination';
import { UnlinkedNotice } from '@/src/components/account/UnlinkedNotice';
import { CommandBar } from '@/src/components/command/CommandBar';
import { CommandChips } from '@/src/components/command/CommandChips';
import { HandoffNotice } from '@/src/components/handoff/HandoffNotice';
import { ListeningBar } from '@/src/components/listening/ListeningBar';
import { MicButton } from '@/src/components/listening/MicButton';
import { ToChooseCard } from '@/src/components/requests/ToChooseCard';
import { NavigationCard } from '@/src/components/ui/NavigationCard';
import { Page, pageScroll } from '@/src/components/ui/Page';
import { Text } from '@/src/components/ui/Text';
import { useCommandHistory } from '@/src/hooks/useCommandHistory';
import { useIsShortPhone, useIsTyping } from '@/src/hooks/useDeviceState';
import { useIsListening } from '@/src/hooks/useMicrophone';
import { usePromotionCount } from '@/src/hooks/usePurchases';
import { useWarmSearch } from '@/src/hooks/useWarmSearch';
import { goTo } from '@/src/navigation/navigator';

export function Home(): ReactNode {
  const { t } = useTranslation();
  const isListening = useIsListening();
  const { recent, repeat } = useCommandHistory();
  const count = usePromotionCount();
  const isTyping = useIsTyping();
  const isShort = useIsShortPhone();
  useWarmSearch();

  return (
    <Page isTab title={t('appName')} footer={isListening && <ListeningBar destination={CART} />}>
      <ScrollView {...pageScroll}>
        {!isShort && (
          <Text variant="headlineSmall" role="heading" centred style={styles.prompt}>
            {t('home.prompt')}
          </Text>
        )}
        {!isTyping && <MicButton destination={CART} size="large" />}
        <CommandBar destination={CART} placeholder={t('home.field')} />
        <UnlinkedNotice />
        <HandoffNotice onlyTrouble />
        <ToChooseCard destination={CART} />
        <CommandChips title={t('home.recent')} commands={recent} onRun={repeat} />
        <NavigationCard
          icon="pricetags"
          fill="amber"
          title={t('promotions.title')}
          detail={count ? t('home.promotions', { count }) : t('home.promotionsIntro')}
          onPress={() => goTo('Promotions')}
        />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  prompt: { marginTop: space.sm },
});

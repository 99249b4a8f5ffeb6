import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { UnlinkedNotice } from '@/src/components/account/UnlinkedNotice';
import { CommandBar } from '@/src/components/command/CommandBar';
import { CommandChips } from '@/src/components/command/CommandChips';
import { MicButton } from '@/src/components/listening/MicButton';
import { NavigationCard } from '@/src/components/ui/NavigationCard';
import { Page, pageScroll } from '@/src/components/ui/Page';
import { Text } from '@/src/components/ui/Text';
import { useCommandBox } from '@/src/hooks/useCommandBox';
import { useCommandHistory } from '@/src/hooks/useCommandHistory';
import { useIsShortPhone, useIsTyping } from '@/src/hooks/useDeviceState';
import { usePromotions } from '@/src/hooks/useHistory';
import { goTo } from '@/src/navigation/navigator';
import { CART } from '@/src/types';

export function Home(): ReactNode {
  const { t } = useTranslation();
  const box = useCommandBox(CART);
  const { recent, queued, discard } = useCommandHistory();
  const count = usePromotions().purchases?.length;
  const isTyping = useIsTyping();
  const isShort = useIsShortPhone();

  return (
    <Page isTab title={t('appName')}>
      <ScrollView {...pageScroll}>
        {!isShort && (
          <Text variant="headlineSmall" role="heading" centred style={styles.prompt}>
            {t('home.prompt')}
          </Text>
        )}
        {!isTyping && <MicButton voice={box.voice} />}
        <CommandBar box={box} placeholder={t('home.field')} />
        <UnlinkedNotice />
        <CommandChips title={t('home.queued')} commands={queued} onRun={box.run} onDiscard={discard} />
        <CommandChips title={t('home.recent')} commands={recent} onRun={box.run} />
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

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useCommandBox } from '../../hooks/useCommandBox';
import { useCommandHistory } from '../../hooks/useCommandHistory';
import { useIsShortPhone, useIsTyping } from '../../hooks/useDeviceState';
import { usePromotions } from '../../hooks/useHistory';
import { goTo } from '../../navigation/navigator';
import { CART } from '../../types';
import { CommandBar } from '../ui/CommandBar';
import { CommandChips } from '../ui/CommandChips';
import { LinkCard } from '../ui/LinkCard';
import { LinkNotice } from '../ui/LinkNotice';
import { MicButton } from '../ui/MicButton';
import { Page, pageScroll } from '../ui/Page';
import { Words } from '../ui/Words';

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
          <Words variant="headlineSmall" role="heading" centred style={styles.prompt}>
            {t('home.prompt')}
          </Words>
        )}
        {!isTyping && <MicButton voice={box.voice} />}
        <CommandBar box={box} placeholder={t('home.field')} />
        <LinkNotice />
        <CommandChips title={t('home.queued')} commands={queued} onRun={box.run} onDiscard={discard} />
        <CommandChips title={t('home.recent')} commands={recent} onRun={box.run} />
        <LinkCard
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

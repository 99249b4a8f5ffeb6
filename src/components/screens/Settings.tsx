import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, space, TOUCH_TARGET } from '@/constants/theme';
import { languageSchema } from '@/core/model';
import { AccountPanel } from '@/src/components/account/AccountPanel';
import { PolicyPages } from '@/src/components/account/PolicyPages';
import { PermissionRow } from '@/src/components/settings/PermissionRow';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Caption } from '@/src/components/ui/Caption';
import { Icon } from '@/src/components/ui/Icon';
import { Page, pageScroll } from '@/src/components/ui/Page';
import { Panel } from '@/src/components/ui/Panel';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { useCommandHistory } from '@/src/hooks/useCommandHistory';
import { useLanguageSetting } from '@/src/hooks/useLanguage';

export function Settings(): ReactNode {
  const { t } = useTranslation();
  const [current, chooseLanguage] = useLanguageSetting();
  const { recent, clearRecent } = useCommandHistory();
  return (
    <Page title={t('settings.title')}>
      <ScrollView {...pageScroll}>
        <Caption>{t('settings.account')}</Caption>
        <AccountPanel />

        <Caption>{t('settings.language')}</Caption>
        <Panel>
          <View role="radiogroup" aria-label={t('settings.language')}>
            {languageSchema.options.map((language) => (
              <Touchable
                key={language}
                role="radio"
                aria-checked={language === current}
                onPress={() => chooseLanguage(language)}
              >
                <View style={styles.language}>
                  <Icon name={language === current ? 'radio-button-on' : 'radio-button-off'} color={palette.primary} />
                  <Text>{t('languageName', { lng: language })}</Text>
                </View>
              </Touchable>
            ))}
          </View>
          <Text variant="bodySmall" tone="muted">
            {t('settings.languageNote')}
          </Text>
        </Panel>

        <Caption>{t('settings.permissions')}</Caption>
        <PermissionRow sensor="microphone" />
        <PermissionRow sensor="camera" />

        <ActionButton
          mode="outlined"
          label={t('settings.clearHistory')}
          disabled={recent.length === 0}
          run={clearRecent}
        />
        <PolicyPages />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  language: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: TOUCH_TARGET },
});

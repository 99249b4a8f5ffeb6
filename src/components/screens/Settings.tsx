import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { palette, space, TOUCH_TARGET } from '@/constants/theme';
import { languageSchema } from '@/core/model';
import { useCommandHistory } from '../../hooks/useCommandHistory';
import { chooseLanguage, useLanguage } from '../../hooks/useLanguage';
import { AccountPanel } from '../ui/AccountPanel';
import { ActionButton } from '../ui/ActionButton';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';
import { Page, pageScroll } from '../ui/Page';
import { Panel } from '../ui/Panel';
import { PermissionRow } from '../ui/PermissionRow';
import { Words } from '../ui/Words';

export function Settings(): ReactNode {
  const { t } = useTranslation();
  const current = useLanguage();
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
              <TouchableRipple
                key={language}
                role="radio"
                aria-checked={language === current}
                onPress={() => chooseLanguage(language)}
              >
                <View style={styles.language}>
                  <Icon name={language === current ? 'radio-button-on' : 'radio-button-off'} color={palette.primary} />
                  <Words>{t('languageName', { lng: language })}</Words>
                </View>
              </TouchableRipple>
            ))}
          </View>
          <Words variant="bodySmall" tone="muted">
            {t('settings.languageNote')}
          </Words>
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
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  language: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: TOUCH_TARGET },
});

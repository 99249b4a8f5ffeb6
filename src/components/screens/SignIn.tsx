import { Image } from 'expo-image';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '@/assets/logo.png';
import { palette, radius, space, typeface } from '@/constants/theme';
import { CODE_DIGITS } from '@/core/account';
import { PolicyPages } from '@/src/components/account/PolicyPages';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Field } from '@/src/components/ui/Field';
import { Notice } from '@/src/components/ui/Notice';
import { StorageNotice } from '@/src/components/ui/StorageNotice';
import { Text } from '@/src/components/ui/Text';
import { ToastSlot } from '@/src/components/ui/ToastSlot';
import { useIsTyping } from '@/src/hooks/useDeviceState';
import { useSignIn } from '@/src/hooks/useSignIn';
import { minutesAndSeconds } from '@/src/i18n/formats';

export function SignIn(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTyping = useIsTyping();
  const form = useSignIn();
  const { digits, refusedEmail, wantsCode, secondsToResend } = form;
  const refusal = refusedEmail && `${t('account.refused', { email: refusedEmail })} ${t('account.guestKeeps')}`;
  const notice = refusal ?? (form.hasExpired && t('signIn.expired'));

  const codeField = useRef<TextInput>(null);
  useEffect(() => {
    if (wantsCode) codeField.current?.focus();
  }, [wantsCode]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false} contentContainerStyle={styles.content}>
        {!isTyping && (
          <View style={styles.brand}>
            <Image source={logo} accessibilityLabel={t('appName')} style={styles.logo} />
            <Text variant="displaySmall" tone="surface" centred>
              {t('appName')}
            </Text>
            <Text tone="mutedOnPrimary" centred>
              {t('signIn.motto')}
            </Text>
          </View>
        )}
        <View style={[styles.sheet, { paddingBottom: insets.bottom + space.xl }]}>
          <Text variant="headlineSmall" role="heading">
            {t('common.signIn')}
          </Text>
          <StorageNotice />
          {notice ? <Notice message={notice} /> : <Text tone="muted">{t('signIn.intro')}</Text>}
          <Field
            label={t('signIn.email')}
            value={form.email}
            onChangeText={form.setEmail}
            onSubmitEditing={form.send.run}
            problem={form.emailProblem && t(`reason.${form.emailProblem}`)}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
          <Field
            ref={codeField}
            label={t(digits === CODE_DIGITS ? 'signIn.code' : 'signIn.longCode')}
            value={form.code}
            onChangeText={form.setCode}
            onSubmitEditing={form.confirm.run}
            problem={form.codeProblem && t(`reason.${form.codeProblem}`)}
            inputMode="numeric"
            autoComplete="one-time-code"
            contentStyle={[styles.code, digits === CODE_DIGITS && styles.spaced]}
          />
          {secondsToResend > 0 && (
            <Text variant="bodySmall" tone="muted">
              {t(form.isMailDelayed ? 'signIn.delayed' : 'signIn.sent', { wait: minutesAndSeconds(secondsToResend) })}
            </Text>
          )}
          {!wantsCode && <ActionButton label={t('signIn.send')} {...form.send} />}
          {wantsCode && <ActionButton label={t('signIn.confirm')} {...form.confirm} />}
          {wantsCode && secondsToResend <= 0 && (
            <ActionButton mode="outlined" label={t('signIn.resend')} {...form.send} />
          )}
          <ActionButton mode="text" label={t('signIn.guest')} disabled={form.confirm.busy} run={form.continueAsGuest} />
          <PolicyPages />
        </View>
      </ScrollView>
      <View style={{ bottom: insets.bottom }}>
        <ToastSlot />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.primary },
  content: { flexGrow: 1 },
  brand: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
  logo: { alignSelf: 'center', width: 92, height: 92, marginBottom: space.md },
  sheet: {
    flexGrow: 1,
    gap: space.md,
    padding: space.xl,
    backgroundColor: palette.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  code: { fontFamily: typeface.bold, fontSize: 20 },
  spaced: { letterSpacing: 6 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { cardStyle, palette, space } from '@/constants/theme';
import { wordsOf } from '@/core/command/term';
import type { Request } from '@/core/requests/schema';
import { isScan } from '@/core/requests/states';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { IconAction } from '@/src/components/ui/IconAction';
import { Text } from '@/src/components/ui/Text';
import { useRequestActions } from '@/src/hooks/useRequestActions';
import { useIsPending } from '@/src/hooks/useRequests';

interface RequestRowProps {
  request: Request;
}

/** A request that has no cards of its own: it waits, or it found nothing. */
export function RequestRow({ request }: RequestRowProps): ReactNode {
  const { t } = useTranslation();
  const { close, reword, retry, keepAsText } = useRequestActions(request);
  const isPending = useIsPending(request);
  const { term } = request;

  let title = t('results.none', { term: term.text });
  let detail = term.promoOnly ? t('results.promoHint') : null;
  let action = { label: t('results.tryAgain'), run: reword };
  if (request.state === 'waiting') {
    title = wordsOf(term);
    detail = t(request.reason === 'offline' ? 'common.offline' : 'results.waiting');
    if (request.reason === 'no-room') detail = t('results.noRoom');
    action = { label: t(request.reason === 'overflow' ? 'command.submit' : 'common.retry'), run: retry };
  } else if (isScan(request)) {
    [title, detail] = [t('scanner.notFound'), term.text];
    action = { label: t('scanner.search'), run: reword };
  }

  return (
    <View style={styles.card}>
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="titleSmall">{title}</Text>
          {detail && !isPending ? (
            <Text variant="bodySmall" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        {isPending ? (
          <ActivityIndicator color={palette.primary} aria-label={t('command.searching')} />
        ) : (
          <ActionButton mode="text" {...action} />
        )}
        {keepAsText && !isPending && <ActionButton mode="text" label={t('results.keepAsText')} run={keepAsText} />}
      </View>
      <IconAction
        icon="close"
        label={t('results.dismiss', { name: term.text })}
        color={palette.muted}
        onPress={close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, flexDirection: 'row', alignItems: 'center', padding: space.xs },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140, padding: space.sm },
});

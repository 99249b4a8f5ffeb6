import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MOST_TEXT_GROWTH, palette, radius, space } from '@/constants/theme';
import { Halo } from '@/src/components/listening/Halo';
import { IconAction } from '@/src/components/ui/IconAction';
import { Text } from '@/src/components/ui/Text';
import { useHeard } from '@/src/hooks/useMicrophone';

const TWO_LINES = 44;

interface HeardWordsProps {
  onStop: () => void;
}

/** The open microphone's bar. The screen stays awake under it, since the shopper's hands are elsewhere. */
export function HeardWords({ onStop }: HeardWordsProps): ReactNode {
  const { t } = useTranslation();
  const { words, status, isLive } = useHeard();
  const { fontScale } = useWindowDimensions();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View role="group" aria-label={t('voice.listening')} style={styles.bar}>
      <Halo width={space.xs} isListening>
        <IconAction icon="stop" label={t('voice.stop')} color={palette.text} fill={palette.amber} onPress={onStop} />
      </Halo>
      <View style={styles.texts}>
        <Text variant="bodySmall" tone="muted" maxFontSizeMultiplier={MOST_TEXT_GROWTH}>
          {t(`voice.${status}`)}
        </Text>
        <View style={[styles.window, { maxHeight: TWO_LINES * Math.min(fontScale, MOST_TEXT_GROWTH) }]}>
          <Text variant="labelLarge" tone={words && isLive ? 'text' : 'muted'} maxFontSizeMultiplier={MOST_TEXT_GROWTH}>
            {words || t('voice.prompt')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    // With room for both lines, so that the buttons above stay put.
    minHeight: 76,
    paddingHorizontal: space.sm,
    borderWidth: 2,
    borderColor: palette.amber,
    borderRadius: radius.bar,
    backgroundColor: palette.surface,
  },
  texts: { flex: 1 },
  // A long phrase loses its start, so that the newest words show.
  window: { justifyContent: 'flex-end', overflow: 'hidden' },
});

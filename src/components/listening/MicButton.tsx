import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { palette, radius, space } from '@/constants/theme';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import type { Voice } from '@/src/hooks/useVoice';

export const MIC_FACES = {
  ready: { icon: 'mic', label: 'voice.start' },
  listening: { icon: 'stop', label: 'voice.stop' },
  denied: { icon: 'mic-off', label: 'voice.off' },
} as const;

const PULSE = {
  animationName: { from: { transform: [{ scale: 0.85 }] }, to: { transform: [{ scale: 1.08 }] } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  backgroundColor: palette.amberTint,
} as const;

interface MicButtonProps {
  voice: Voice;
}

/** Home's large microphone, with the words under it as they are heard. */
export function MicButton({ voice: { state, words, toggle } }: MicButtonProps): ReactNode {
  const { t } = useTranslation();
  const size = Math.min(140, useWindowDimensions().height / 6);
  const mayMove = !useReducedMotion();
  const captions = { ready: t('home.hint'), listening: t('voice.listening'), denied: t('voice.off') };

  return (
    <View style={styles.block}>
      <View style={styles.stage}>
        <Animated.View style={[styles.halo, state === 'listening' && mayMove && PULSE]} />
        <TouchableRipple
          role="button"
          aria-label={t(MIC_FACES[state].label)}
          borderless
          onPress={toggle}
          style={[styles.button, { width: size, height: size }, state === 'denied' && styles.denied]}
        >
          <Icon name={MIC_FACES[state].icon} size={size * 0.45} />
        </TouchableRipple>
      </View>
      <Text variant={words ? 'titleMedium' : 'bodyMedium'} tone={words ? 'text' : 'muted'} centred>
        {words || captions[state]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md },
  stage: { alignSelf: 'center', padding: 20 },
  halo: { ...StyleSheet.absoluteFill, borderRadius: radius.round, backgroundColor: palette.tint },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.amber,
    boxShadow: `0 4px 10px ${palette.shadow}`,
  },
  denied: { backgroundColor: palette.hairline },
});

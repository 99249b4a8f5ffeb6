import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette, radius, space } from '@/constants/theme';
import type { Destination } from '@/core/destination';
import { Halo } from '@/src/components/listening/Halo';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { useMicrophone } from '@/src/hooks/useMicrophone';

const SMALL = 52;
const LARGE = 140;

const FACES = {
  ready: { icon: 'mic', label: 'voice.start', hint: 'voice.hint' },
  listening: { icon: 'stop', label: 'voice.close', hint: 'voice.openHint' },
  busy: { icon: null, label: 'voice.start', hint: 'voice.searching' },
  denied: { icon: 'mic-off', label: 'voice.off', hint: 'voice.off' },
} as const;

interface MicButtonProps {
  destination: Destination;
  /** Home's, with a hint under it; the round one in a footer; or the one beside a text box. */
  size: 'large' | 'thumb' | 'square';
}

/** Its screen must also have a `ListeningBar`. */
export function MicButton({ destination, size }: MicButtonProps): ReactNode {
  const { t } = useTranslation();
  const { state, toggle } = useMicrophone(destination);
  const { icon, label, hint } = FACES[state];
  const { height } = useWindowDimensions();
  const side = size === 'large' ? Math.min(LARGE, height / 6) : SMALL;

  const button = (
    <Touchable
      aria-label={t(label)}
      onPress={toggle}
      style={[styles.button, styles[size], { width: side, height: side }, state === 'denied' && styles.denied]}
    >
      {icon ? (
        <Icon name={icon} size={side * 0.45} color={size === 'square' ? palette.deep : palette.text} />
      ) : (
        <ActivityIndicator size={size === 'large' ? 'large' : 'small'} color={palette.text} aria-hidden />
      )}
    </Touchable>
  );
  if (size !== 'large') return button;

  return (
    <View style={styles.block}>
      <Halo width={20} isListening={state === 'listening'}>
        {button}
      </Halo>
      <Text tone="muted" centred>
        {t(hint)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md },
  button: { alignItems: 'center', justifyContent: 'center' },
  large: { borderRadius: radius.round, backgroundColor: palette.amber, boxShadow: `0 4px 10px ${palette.shadow}` },
  thumb: { borderRadius: radius.round, backgroundColor: palette.amber },
  square: { borderRadius: radius.card, backgroundColor: palette.tint },
  denied: { backgroundColor: palette.hairline },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FRAME } from '@/constants/scanner';
import { palette, radius, space } from '@/constants/theme';
import { BarcodeCamera } from '@/src/components/scanner/BarcodeCamera';
import { IconAction } from '@/src/components/ui/IconAction';
import { Text } from '@/src/components/ui/Text';
import { ToastSlot } from '@/src/components/ui/ToastSlot';
import { goBack } from '@/src/navigation/navigator';

interface ViewfinderProps {
  /** The camera is mounted afresh each time, since a mounted one goes on reading behind other screens. */
  isOn: boolean;
  busy: boolean;
  onCode: (code: string) => void;
  onBroken: () => void;
  children: ReactNode;
}

export function Viewfinder({ isOn, busy, onCode, onBroken, children }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [hasTorch, setHasTorch] = useState(false);
  return (
    <View style={styles.screen}>
      {isOn && <BarcodeCamera hasTorch={hasTorch} onCode={onCode} onBroken={onBroken} />}
      <View style={styles.sights}>
        <View style={styles.frame}>
          {busy && <ActivityIndicator size="large" color={palette.amber} aria-label={t('command.searching')} />}
        </View>
        <Text tone="surface" centred style={styles.aim}>
          {t('scanner.aim')}
        </Text>
      </View>
      <View style={[styles.header, { paddingTop: insets.top + space.md }]}>
        <IconAction icon="close" label={t('common.close')} color={palette.surface} onPress={goBack} />
        <Text variant="labelLarge" tone="surface" role="heading" centred style={styles.title}>
          {t('scanner.title')}
        </Text>
        <IconAction
          icon="flashlight"
          label={t('scanner.torch')}
          color={hasTorch ? palette.amber : palette.surface}
          onPress={() => setHasTorch(!hasTorch)}
        />
      </View>
      <View style={styles.middle}>
        <ToastSlot />
      </View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>{children}</View>
    </View>
  );
}

const percent = (share: number): `${number}%` => `${share * 100}%`;

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: palette.camera },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, backgroundColor: palette.scrim },
  title: { flex: 1 },
  middle: { flex: 1 },
  // As large as the camera's view, so that the frame's shares are of that view.
  sights: {
    position: 'absolute',
    top: percent(FRAME.top),
    width: '100%',
    height: '100%',
    alignItems: 'center',
    gap: space.lg,
  },
  frame: {
    justifyContent: 'center',
    width: percent(FRAME.width),
    height: percent(FRAME.height),
    borderWidth: 3,
    borderColor: palette.amber,
    borderRadius: radius.bar,
  },
  aim: { padding: space.sm, borderRadius: radius.card, backgroundColor: palette.scrim },
  footer: { gap: space.sm, paddingHorizontal: space.lg },
});

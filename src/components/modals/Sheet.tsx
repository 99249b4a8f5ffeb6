import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal as Window, ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, PHONE_WIDTH, radius, space } from '@/constants/theme';
import { DoubleTapShield } from '@/src/components/ui/DoubleTapShield';
import { Text } from '@/src/components/ui/Text';
import { useClosedMicrophone } from '@/src/hooks/useMicrophone';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet. Its own window holds the focus and takes Android's back button. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  // A sheet covers the listening bar.
  useClosedMicrophone();
  return (
    <Window transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={onClose}
            overlayAccessibilityLabel={t('common.close')}
            style={styles.atBottom}
            contentContainerStyle={[styles.sheet, { paddingBottom: bottom }]}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Text variant="titleLarge" role="heading">
                {title}
              </Text>
              {children}
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
      <DoubleTapShield />
    </Window>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  atBottom: { justifyContent: 'flex-end', alignItems: 'center', marginBottom: 0 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: PHONE_WIDTH,
    backgroundColor: palette.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { gap: space.md, padding: space.xl },
});

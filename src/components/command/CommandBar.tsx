import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { MOST_TEXT_GROWTH, palette, radius, space, TOUCH_TARGET } from '@/constants/theme';
import type { Destination } from '@/core/destination';
import { MicButton } from '@/src/components/listening/MicButton';
import { Field } from '@/src/components/ui/Field';
import { IconAction } from '@/src/components/ui/IconAction';
import { useCommandBox } from '@/src/hooks/useCommandBox';
import { goTo } from '@/src/navigation/navigator';

const HEIGHT = 52;
const LINE_HEIGHT = 22;
const MOST_LINES = 4;
const LETTERS_PER_LINE = 22;

interface CommandBarProps {
  destination: Destination;
  placeholder: string;
  initialText?: string;
  /** Home and Results have microphones of their own. */
  hasMic?: boolean;
  autoFocus?: boolean;
}

function linesIn(text: string): number {
  const lines = text.split('\n').reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / LETTERS_PER_LINE)), 0);
  return Math.min(lines, MOST_LINES);
}

export function CommandBar({ destination, placeholder, initialText, hasMic, autoFocus }: CommandBarProps): ReactNode {
  const { t } = useTranslation();
  const { text, setText, submit, busy } = useCommandBox(destination, initialText);

  // A browser ignores `submitBehavior`. Only its key events have `shiftKey`.
  function submitOnEnter(event: TextInputKeyPressEvent): void {
    const key = event.nativeEvent;
    if (key.key !== 'Enter' || !('shiftKey' in key) || key.shiftKey) return;
    event.preventDefault();
    submit();
  }

  return (
    <View style={styles.inputs}>
      <View style={styles.field}>
        <Field
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
          placeholder={placeholder}
          // A one-line field would run a pasted list's lines together.
          multiline
          submitBehavior="submit"
          onKeyPress={submitOnEnter}
          enterKeyHint="search"
          autoCapitalize="none"
          autoFocus={autoFocus}
          maxFontSizeMultiplier={MOST_TEXT_GROWTH}
          style={{ height: HEIGHT + LINE_HEIGHT * (linesIn(text) - 1) }}
          contentStyle={[styles.text, text !== '' && styles.besideButton]}
        />
        {(busy || text !== '') && (
          <View style={styles.submit}>
            {text === '' ? (
              <ActivityIndicator color={palette.primary} aria-label={t('command.searching')} />
            ) : (
              <IconAction icon="arrow-forward" label={t('command.submit')} onPress={submit} />
            )}
          </View>
        )}
      </View>
      {hasMic && <MicButton destination={destination} size="square" />}
      <IconAction
        icon="barcode"
        label={t('scanner.title')}
        fill={palette.tint}
        onPress={() => goTo('Scanner', { destination })}
        style={styles.square}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  field: { flex: 1 },
  text: { paddingTop: 15, paddingBottom: space.sm, paddingHorizontal: space.md, lineHeight: LINE_HEIGHT },
  besideButton: { marginRight: TOUCH_TARGET - space.md },
  submit: { position: 'absolute', right: 0, width: TOUCH_TARGET, height: HEIGHT, justifyContent: 'center' },
  square: { width: HEIGHT, height: HEIGHT, borderRadius: radius.card },
});

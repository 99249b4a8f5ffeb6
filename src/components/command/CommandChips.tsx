import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { palette, radius, space, typeface } from '@/constants/theme';
import type { Command } from '@/core/model';
import { Caption } from '@/src/components/ui/Caption';
import { IconAction } from '@/src/components/ui/IconAction';

interface CommandChipsProps {
  title: string;
  commands: Command[];
  onRun: (command: Command) => void;
  onDiscard?: (command: Command) => void;
}

export function CommandChips({ title, commands, onRun, onDiscard }: CommandChipsProps): ReactNode {
  const { t } = useTranslation();
  if (commands.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Caption>{title}</Caption>
      <View style={styles.chips}>
        {commands.map((command) => (
          <View key={command.createdAt + command.raw} style={styles.entry}>
            <Chip mode="outlined" onPress={() => onRun(command)} style={styles.chip} textStyle={styles.text}>
              {command.raw.replace(/\s*\n\s*/g, ', ')}
            </Chip>
            {onDiscard && (
              <IconAction
                icon="close"
                label={t('home.discard', { text: command.raw })}
                onPress={() => onDiscard(command)}
              />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  entry: { flexDirection: 'row', maxWidth: '100%' },
  chip: { flexShrink: 1, borderRadius: radius.sheet, borderColor: palette.hairline },
  text: { flexShrink: 1, marginVertical: 11, fontFamily: typeface.regular, color: palette.text },
});

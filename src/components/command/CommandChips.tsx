import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { palette, radius, space, typeface } from '@/constants/theme';
import type { Command } from '@/core/model';
import { Caption } from '@/src/components/ui/Caption';
import { useTap } from '@/src/hooks/useTap';

interface CommandChipsProps {
  title: string;
  commands: Command[];
  onRun: (command: Command) => void;
}

function CommandChip({ command, onRun }: Pick<CommandChipsProps, 'onRun'> & { command: Command }): ReactNode {
  return (
    <Chip mode="outlined" onPress={useTap(() => onRun(command))} style={styles.chip} textStyle={styles.text}>
      {command.raw.replace(/\s*\n\s*/g, ', ')}
    </Chip>
  );
}

export function CommandChips({ title, commands, onRun }: CommandChipsProps): ReactNode {
  if (commands.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Caption>{title}</Caption>
      <View style={styles.chips}>
        {commands.map((command) => (
          <CommandChip key={command.createdAt + command.raw} command={command} onRun={onRun} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: { maxWidth: '100%', borderRadius: radius.sheet, borderColor: palette.hairline },
  text: { flexShrink: 1, marginVertical: 11, fontFamily: typeface.regular, color: palette.text },
});

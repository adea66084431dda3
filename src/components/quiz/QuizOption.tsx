import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/i18n';
import { radius, space, tintOf, useColors } from '@/theme';

const LOOKS = {
  open: { icon: 'radio-button-off', tone: null, note: null },
  chosen: { icon: 'radio-button-on', tone: 'primary', note: null },
  right: { icon: 'checkmark-circle', tone: 'success', note: 'quiz.rightAnswer' },
  wrong: { icon: 'close-circle', tone: 'warning', note: 'quiz.yourAnswer' },
} as const;

interface QuizOptionProps {
  text: string;
  chosen: boolean;
  /** Absent until she has answered. */
  isRight?: boolean;
  onPress: () => void;
}

function lookOf(chosen: boolean, isRight?: boolean): keyof typeof LOOKS {
  if (isRight) return 'right';
  if (!chosen) return 'open';
  return isRight === false ? 'wrong' : 'chosen';
}

export function QuizOption({ text, chosen, isRight, onPress }: QuizOptionProps): ReactElement {
  const colors = useColors();
  const { icon, tone, note } = LOOKS[lookOf(chosen, isRight)];
  const answered = isRight !== undefined;
  const paint = {
    backgroundColor: colors[tone ? tintOf(tone) : 'card'],
    borderColor: colors[tone ?? (answered ? 'border' : 'outline')],
  };

  return (
    <Touchable
      role="radio"
      label={note ? `${text}, ${t(note)}` : text}
      aria-checked={chosen}
      disabled={answered}
      onPress={onPress}
      style={[styles.option, paint]}
    >
      <Icon name={icon} color={tone ?? 'muted'} />
      <View style={styles.words}>
        <AppText bold={tone !== null}>{text}</AppText>
        {note && (
          <AppText variant="caption" color={tone}>
            {t(note)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md - space.xs,
    padding: space.md - space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  words: { flex: 1 },
});

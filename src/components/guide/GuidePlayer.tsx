import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/i18n';
import { CONTENT_WIDTH, fonts, radius, space, typeScale, useColors } from '@/theme';

import { PlayerControls, VoiceQuestion } from './PlayerControls';
import type { Player } from './usePlayback';
import { stepHeading, type Step } from './wording';

/** The height that the check's bars and the player's controls take. */
const HEIGHT_AROUND = 290;
const SMALLEST_STAGE = 160;

const asClock = (seconds: number): string => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

interface GuidePlayerProps {
  player: Player;
  steps: Step[];
  /** In seconds, where it is known. */
  length?: number;
  /** What the stage shows, for a screen reader. */
  label: string;
  mirrored: boolean;
  /** Fills a square of this size. */
  stage: (size: number) => ReactNode;
}

/** The caption comes first and the stage takes the room that is left, so that large text stays on the screen. */
export function GuidePlayer({ player, steps, length, label, mirrored, stage }: GuidePlayerProps): ReactElement {
  const { playback, voiceOn, voiceFailed } = player;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [wordsHeight, setWordsHeight] = useState(0);

  const caption = steps[playback.step]?.caption;
  useAnnouncement(voiceOn ? null : caption);

  const room = window.height - insets.top - insets.bottom - HEIGHT_AROUND - wordsHeight;
  const size = Math.min(Math.max(SMALLEST_STAGE, room), Math.min(window.width, CONTENT_WIDTH) - 2 * space.md);

  return (
    <Column>
      <Column onLayout={({ nativeEvent }) => setWordsHeight(nativeEvent.layout.height)}>
        <Column testID="guide-caption" gap="xs" aria-live={voiceOn ? 'off' : 'polite'}>
          <AppText variant="subheading" color="primary" level={2}>
            {stepHeading(steps, playback.step)}
          </AppText>
          <AppText variant="subheading" style={styles.caption}>
            {caption}
          </AppText>
        </Column>
        <VoiceQuestion />
      </Column>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.stage, { width: size, height: size, backgroundColor: colors.field }]}
      >
        {stage(size)}
      </View>
      <AppText variant="caption" color="muted" centered style={styles.remarks}>
        {[mirrored && t('guide.mirrored'), length && asClock(Math.max(0, length - playback.seconds))]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
      <PlayerControls {...player} />
      {voiceFailed && <Notice tone="warning" text={t('guide.voiceFailed')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  stage: { alignSelf: 'center', borderRadius: radius.md, overflow: 'hidden', direction: 'ltr' },
  remarks: { fontVariant: ['tabular-nums'] },
  // Three lines' room, so that the stage holds still as captions change.
  caption: { fontFamily: fonts.regular, minHeight: 3 * typeScale.subheading.lineHeight },
});

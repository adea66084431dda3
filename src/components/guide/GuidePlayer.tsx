import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/i18n';
import type { mediaSource } from '@/platform/offlineMedia';
import type { Side } from '@/rules';
import { useGuideChoices } from '@/store/guideChoices';
import { fonts, radius, useColors } from '@/theme';

import { PlayerControls } from './PlayerControls';
import { usePlayback } from './usePlayback';
import { VideoSurface } from './VideoSurface';
import { stepHeading, type Step } from './wording';

/** The height that the check's bars, the controls and a caption need beside the picture. */
const HEIGHT_AROUND = 480;
const SMALLEST_PICTURE = 220;
const AFTER_FIRST_PAINT_MS = 120;

type Source = ReturnType<typeof mediaSource>;

interface GuidePlayerProps {
  side: Side;
  steps: Step[];
  source: Source;
  /** Shown until the video has a picture. */
  poster?: Source;
  onFailure: () => void;
  /** She has gone past the first step. */
  onUnderWay?: () => void;
}

export function GuidePlayer({ side, steps, source, poster, onFailure, onUnderWay }: GuidePlayerProps): ReactElement {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const maxWidth = Math.max(SMALLEST_PICTURE, useWindowDimensions().height - top - bottom - HEIGHT_AROUND);
  const voiceOn = useGuideChoices((choices) => choices.voiceOn);
  const { playback, send, moving, voiceFailed } = usePlayback(steps, voiceOn);
  // The first source stays: a copy that arrives later must not restart the video.
  const [shownSource, setShownSource] = useState<Source | null>(null);
  const pause = useCallback(() => send({ type: 'pause' }), [send]);

  const heading = stepHeading(steps, playback.step);
  const caption = steps[playback.step]?.caption;
  useAnnouncement(voiceOn ? null : caption);

  // A player is slow to create, and the step must show at once.
  useEffect(() => {
    if (shownSource) return undefined;
    const timer = setTimeout(() => setShownSource(source), AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [shownSource, source]);

  useEffect(() => {
    if (playback.step > 0) onUnderWay?.();
  }, [playback.step, onUnderWay]);

  return (
    <Column>
      <View
        accessible
        role="img"
        aria-label={t('guide.videoLabel', { side: t(`guide.sides.${side}`) })}
        style={[styles.stage, { maxWidth, backgroundColor: colors.field, borderColor: colors.border }]}
      >
        {poster && <Image source={poster} style={styles.poster} />}
        {shownSource && (
          <VideoSurface
            source={shownSource}
            moving={moving}
            jump={playback.jump}
            onPosition={(seconds) => send({ type: 'reached', seconds, voiceOn })}
            onEnd={() => send({ type: 'videoEnded' })}
            onFailure={onFailure}
            onRefused={pause}
          />
        )}
      </View>
      <PlayerControls playback={playback} send={send} />
      <Column gap="xs" aria-live={voiceOn ? 'off' : 'polite'}>
        <AppText bold color="primary" level={2}>
          {heading}
        </AppText>
        <AppText variant="heading" style={styles.caption}>
          {caption}
        </AppText>
      </Column>
      {voiceFailed && <Notice tone="warning" text={t('guide.voiceFailed')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  stage: {
    width: '100%',
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    overflow: 'hidden',
  },
  poster: { position: 'absolute', width: '100%', height: '100%' },
  // Four lines' room, so that what follows holds still as captions change.
  caption: { fontFamily: fonts.regular, minHeight: 104 },
});

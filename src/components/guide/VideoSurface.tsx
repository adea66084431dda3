import { ResizeMode, Video, type AVPlaybackSource, type AVPlaybackStatus } from 'expo-av';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Playback } from './playback';

const LOAD_LIMIT_MS = 8000;

interface VideoSurfaceProps {
  source: AVPlaybackSource;
  moving: boolean;
  jump: Playback['jump'];
  onPosition: (seconds: number) => void;
  onEnd: () => void;
  /** It failed, or did not load in time. Keep this function the same between renders. */
  onFailure: () => void;
  /** The system would not start it, as a browser in low power mode does until she taps. */
  onRefused: () => void;
}

/** The app's only use of expo-av. It fills its parent, and stays clear until it has a picture. */
export function VideoSurface(props: VideoSurfaceProps): ReactElement {
  const { source, moving, jump, onPosition, onEnd, onFailure, onRefused } = props;
  const video = useRef<Video>(null);
  const landedAt = useRef<Playback['jump']>(null);
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    if (loaded) return undefined;
    const timer = setTimeout(onFailure, LOAD_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [loaded, onFailure]);

  // expo-av's `shouldPlay` property only sets autoplay in a browser, so the player is driven by calls.
  useEffect(() => {
    if (!loaded) return undefined;
    let current = true;
    const seek = landedAt.current !== jump && {
      positionMillis: jump.seconds * 1000,
      seekMillisToleranceBefore: 0,
      seekMillisToleranceAfter: 0,
    };
    video.current?.setStatusAsync({ ...seek, shouldPlay: moving }).then(
      () => {
        if (current) landedAt.current = jump;
      },
      // A call that a later one overtakes is rejected too, which is no refusal.
      () => current && onRefused(),
    );
    return () => {
      current = false;
    };
  }, [loaded, jump, moving, onRefused]);

  function report(status: AVPlaybackStatus): void {
    // Until a jump lands, the player still reports where it was before.
    if (!status.isLoaded || landedAt.current !== jump) return;
    if (status.didJustFinish) onEnd();
    else onPosition(status.positionMillis / 1000);
  }

  return (
    <Video
      ref={video}
      source={source}
      isMuted
      resizeMode={ResizeMode.CONTAIN}
      progressUpdateIntervalMillis={200}
      onLoad={() => setLoaded(true)}
      onError={onFailure}
      onPlaybackStatusUpdate={report}
      style={[StyleSheet.absoluteFill, !loaded && styles.clear]}
      videoStyle={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  clear: { opacity: 0 },
  video: { width: '100%', height: '100%' },
});

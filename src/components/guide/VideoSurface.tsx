import { ResizeMode, Video, type AVPlaybackSource, type AVPlaybackStatus } from 'expo-av';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Playback } from './playback';

const LOAD_LIMIT_MS = 8000;
const STALL_LIMIT_MS = 3000;

interface VideoSurfaceProps {
  source: AVPlaybackSource;
  moving: boolean;
  jump: Playback['jump'];
  /** It loads unseen and unheard from, and says when it could take over. */
  standingBy?: boolean;
  onReady?: () => void;
  /** It should be moving and has stopped. Keep this function the same between renders. */
  onStall?: () => void;
  onPosition: (seconds: number) => void;
  onEnd: () => void;
  /** It failed, or did not load in time. Keep this function the same between renders. */
  onFailure: () => void;
  /** The system would not start it, as a browser in low power mode does until she taps. */
  onRefused: () => void;
}

/** The app's only use of expo-av. It fills its parent, and stays clear until it has a picture. */
export function VideoSurface(props: VideoSurfaceProps): ReactElement {
  const { source, moving, jump, standingBy, onReady, onStall, onPosition, onEnd, onFailure, onRefused } = props;
  const video = useRef<Video>(null);
  const landedAt = useRef<Playback['jump']>(null);
  const [loaded, setLoaded] = useState(false);
  const [second, setSecond] = useState(0);
  const shown = loaded && !standingBy;

  useEffect(() => {
    if (loaded) return undefined;
    const timer = setTimeout(onFailure, LOAD_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [loaded, onFailure]);

  useEffect(() => {
    if (!shown || !moving || !onStall) return undefined;
    const timer = setTimeout(onStall, STALL_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [shown, moving, second, jump, onStall]);

  // expo-av's `shouldPlay` property only sets autoplay in a browser, so the player is driven by calls.
  useEffect(() => {
    if (!shown) return undefined;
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
  }, [shown, jump, moving, onRefused]);

  function noteLoaded(): void {
    setLoaded(true);
    if (standingBy) onReady?.();
  }

  function report(status: AVPlaybackStatus): void {
    // Until a jump lands, the player still reports where it was before.
    if (!status.isLoaded || landedAt.current !== jump) return;
    setSecond(Math.floor(status.positionMillis / 1000));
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
      onLoad={noteLoaded}
      onError={onFailure}
      onPlaybackStatusUpdate={report}
      style={[StyleSheet.absoluteFill, !shown && styles.clear]}
      videoStyle={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  clear: { opacity: 0 },
  video: { width: '100%', height: '100%' },
});

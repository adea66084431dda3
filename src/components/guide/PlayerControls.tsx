import type { Dispatch, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { t } from '@/i18n';

import type { Playback, PlaybackEvent } from './playback';

const MAIN_ACTIONS = {
  playing: { event: 'pause', icon: 'pause', label: 'guide.pause' },
  paused: { event: 'play', icon: 'play', label: 'guide.play' },
  finished: { event: 'play', icon: 'play', label: 'guide.playAgain' },
} as const;

export function PlayerControls({
  playback,
  send,
}: {
  playback: Playback;
  send: Dispatch<PlaybackEvent>;
}): ReactElement {
  const { step, starts, status } = playback;
  const main = MAIN_ACTIONS[status];

  function repeat(): void {
    send({ type: 'goTo', step });
    send({ type: 'play' });
  }

  return (
    <Row wrap>
      <IconButton
        icon="play-skip-back"
        label={t('guide.previous')}
        disabled={step === 0}
        onPress={() => send({ type: 'goTo', step: step - 1 })}
      />
      <View style={styles.main}>
        <Button variant="outlined" icon={main.icon} label={t(main.label)} onPress={() => send({ type: main.event })} />
      </View>
      <IconButton
        icon="play-skip-forward"
        label={t('guide.following')}
        disabled={step === starts.length - 1}
        onPress={() => send({ type: 'goTo', step: step + 1 })}
      />
      <Button variant="plain" icon="refresh" label={t('guide.repeat')} onPress={repeat} />
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 1 } });

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/i18n';
import { chooseGuide, useGuideChoices } from '@/store/guideChoices';
import { radius, space, useColors } from '@/theme';

import type { Player } from './usePlayback';

const MAIN_ACTIONS = {
  playing: { event: 'pause', icon: 'pause', label: 'guide.pause' },
  paused: { event: 'play', icon: 'play', label: 'guide.play' },
  finished: { event: 'play', icon: 'play', label: 'guide.playAgain' },
} as const;

/** The guide runs on in silence until she answers. */
export function VoiceQuestion(): ReactElement | null {
  const colors = useColors();
  if (useGuideChoices((choices) => choices.voiceOn !== null)) return null;
  return (
    <Row wrap spread style={[styles.question, { backgroundColor: colors.primaryTint }]}>
      <AppText bold>{t('guide.voice.question')}</AppText>
      <Row>
        <Button
          variant="plain"
          label={t('common.no')}
          spokenLabel={t('guide.voice.no')}
          onPress={() => chooseGuide({ voiceOn: false })}
        />
        <Button
          variant="plain"
          icon="volume-high"
          label={t('common.yes')}
          spokenLabel={t('guide.voice.yes')}
          onPress={() => chooseGuide({ voiceOn: true })}
        />
      </Row>
    </Row>
  );
}

export function PlayerControls({ playback, send, voiceOn }: Player): ReactElement {
  const colors = useColors();
  const { step, starts, status } = playback;
  const main = MAIN_ACTIONS[status];

  function repeat(): void {
    send({ type: 'goTo', step });
    send({ type: 'play' });
  }

  return (
    <Row spread>
      <IconButton icon="refresh" label={t('guide.repeat')} onPress={repeat} />
      <IconButton
        icon="play-skip-back"
        label={t('guide.previous')}
        repeatable
        disabled={step === 0}
        onPress={() => send({ type: 'goTo', step: step - 1 })}
      />
      <Touchable
        label={t(main.label)}
        onPress={() => send({ type: main.event })}
        style={[styles.centred, styles.main, { borderColor: colors.primary }]}
      >
        <Icon name={main.icon} size={26} color="primary" />
      </Touchable>
      <IconButton
        icon="play-skip-forward"
        label={t('guide.following')}
        repeatable
        disabled={step === starts.length - 1}
        onPress={() => send({ type: 'goTo', step: step + 1 })}
      />
      <Touchable
        role="switch"
        label={t('guide.readAloud')}
        aria-checked={voiceOn}
        onPress={() => chooseGuide({ voiceOn: !voiceOn })}
        style={styles.centred}
      >
        <Icon name={voiceOn ? 'volume-high' : 'volume-mute-outline'} size={26} color="primary" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  question: { paddingLeft: space.md, paddingRight: space.sm, borderRadius: radius.md },
  centred: { alignItems: 'center', justifyContent: 'center' },
  main: { width: 76, borderWidth: 1, borderRadius: radius.lg },
});

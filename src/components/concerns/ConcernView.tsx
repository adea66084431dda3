import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { placeInWords } from '@/components/bodyMap/markWords';
import { feelInWords, fluidInWords, sizeInWords } from '@/components/check/signWords';
import { SuggestedArticle } from '@/components/education/SuggestedArticle';
import { openCareStep } from '@/components/shell/routes';
import { SummaryButton } from '@/components/summary/SummaryButton';
import { AppText } from '@/components/ui/AppText';
import { ask } from '@/components/ui/ask';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { recordChange } from '@/replica/careEdits';
import { isSign, type Concern, type LocalDate } from '@/rules';
import { careTopics } from '@/rules/education/education';
import { useProfile } from '@/store/member';
import { saveEdit } from '@/store/saving';
import { useToday } from '@/store/today';

import { AdviceCard } from './AdviceCard';
import { concernName, stateOfSide } from './concernName';
import { ConcernPicture } from './ConcernPicture';
import { STATE_LOOKS } from './ConcernRow';
import { callToAct, dayInWords, stageInWords, statusOf } from './concernWords';
import { KnowsButton } from './KnowsButton';
import { Timeline } from './Timeline';

const PICTURE_SIZE = 104;

function whereItStands(concern: Concern, today: LocalDate): { title: string; news?: string; text: string } {
  const { state, asking, level, gone, steps } = concern;
  const news = `${statusOf(concern, today)}.`;
  if (state === 'act') return { ...callToAct([concern]), news };
  if (asking) return { title: t('concerns.status.ask'), news, text: t('concerns.next.ask') };
  const waiting = level === 'urgent' && !gone ? 'waitingUrgent' : gone ? 'waitingGone' : 'waiting';
  const next = state === 'waiting' ? waiting : steps.at(-1)?.step === 'declined' ? 'declined' : state;
  return { title: stageInWords(concern, today), text: t(`concerns.next.${next}`) };
}

function Place({ concern }: { concern: Concern }): ReactElement | null {
  const today = useToday();
  const state = stateOfSide(concern, useProfile());
  const { side, mark, size, feel, fluid, firstNoticed } = concern;
  if (!side) return null;
  const details = [
    size &&
      t('concerns.news.on', {
        change: sizeInWords({ sizeMm: size.mm, sizeLike: size.like }),
        date: dayInWords(size.date, today),
      }),
    feelInWords(feel),
    fluidInWords(fluid),
    !concern.latest.why && t('concerns.news.first', { date: dayInWords(firstNoticed, today) }),
  ];
  return (
    <Card testID="concern-place">
      <Row wrap gap="md">
        <ConcernPicture concern={concern} size={PICTURE_SIZE} />
        <View accessible style={styles.words}>
          <AppText bold>{mark ? placeInWords(mark, state) : t(`bodyMap.side.${side}`)}</AppText>
          {details
            .flatMap((detail) => detail || [])
            .map((detail) => (
              <AppText key={detail} variant="secondary" color="muted">
                {detail}
              </AppText>
            ))}
        </View>
      </Row>
    </Card>
  );
}

export function ConcernView({ concern }: { concern: Concern }): ReactElement {
  const today = useToday();
  const name = concernName(concern, useProfile());
  const { title, news, text } = whereItStands(concern, today);

  const change = useMutation({
    mutationFn: async () => {
      const answers = [{ value: 'record', label: t('concerns.actions.changedConfirm') }];
      if (await ask({ title: t('concerns.actions.changedQuestion'), message: name, answers }))
        await saveEdit(recordChange(concern));
    },
  });
  const another: ButtonProps = {
    variant: 'outlined',
    icon: 'add',
    label: t('concerns.actions.other'),
    onPress: () => openCareStep([concern]),
  };
  const actions: Record<Concern['state'], ButtonProps> = {
    act: {
      icon: 'call-outline',
      label: t('concerns.actions.contacted'),
      onPress: () => openCareStep([concern], 'contacted'),
    },
    waiting: {
      icon: 'medkit-outline',
      label: t('concerns.actions.seen'),
      onPress: () => openCareStep([concern], 'seen'),
    },
    examined: isSign(concern.kind)
      ? {
          variant: 'outlined',
          icon: 'eye-outline',
          label: t('concerns.actions.changed'),
          onPress: () => change.mutate(),
        }
      : another,
    closed: another,
  };
  const action = actions[concern.state];

  return (
    <Screen header={{ title: name }} footer={<Button {...action} />}>
      <ErrorNotice error={change.error} />
      <AdviceCard title={title} {...STATE_LOOKS[concern.state]} testID={`concern-${concern.state}`}>
        {news ? <AppText>{news}</AppText> : null}
        <AppText variant={news ? 'secondary' : 'body'}>{text}</AppText>
        <KnowsButton concern={concern} />
      </AdviceCard>
      <Place concern={concern} />
      <SummaryButton />
      <Timeline concern={concern} />
      {action !== another && concern.state !== 'act' && <Button {...another} variant="plain" />}
      {careTopics(concern).map((topic) => (
        <SuggestedArticle key={topic} topic={topic} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexBasis: 170 } });

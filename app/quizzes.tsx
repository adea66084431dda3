import type { ReactElement } from 'react';

import { QuizRow } from '@/components/quiz/QuizRow';
import { AppText } from '@/components/ui/AppText';
import { DownloadStatus } from '@/components/ui/DownloadStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { POINTS } from '@/rules';
import { useQuizzes } from '@/store/quizzes';

export default function QuizzesScreen(): ReactElement {
  const { items, download } = useQuizzes();
  return (
    <Screen header={{ title: t('quiz.listTitle') }}>
      {items.length ? (
        <>
          <AppText
            variant="secondary"
            color="muted"
          >{`${t('quiz.rule', { points: POINTS.quiz })} ${t('quiz.worksOffline')}`}</AppText>
          {items.map((quiz) => (
            <QuizRow key={quiz.id} quiz={quiz} />
          ))}
        </>
      ) : (
        <DownloadStatus download={download} offlineText={t('quiz.listNeedsConnection')}>
          <EmptyState icon="school-outline" text={t('quiz.none')} />
        </DownloadStatus>
      )}
    </Screen>
  );
}

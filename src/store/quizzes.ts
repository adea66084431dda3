import { useShallow } from 'zustand/react/shallow';

import { quizStanding, quizzesOnPhone, type QuizStanding } from '@/replica/quizzes';
import type { Quiz } from '@/rules';

import { useMember } from './member';
import { useSavedList, type SavedList } from './savedLists';

export const useQuizStanding = (quizId: string): QuizStanding =>
  useMember(useShallow((snapshot) => quizStanding(snapshot, quizId)));

export function useQuizzes(): { items: Quiz[] } & Pick<SavedList<'quizzes'>, 'download'> {
  const items = useMember(useShallow(({ documents }) => quizzesOnPhone(documents)));
  return { items, download: useSavedList('quizzes').download };
}

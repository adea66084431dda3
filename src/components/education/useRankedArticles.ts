import { useMemo } from 'react';

import { educationTopics } from '@/rules';
import { rankArticles, type RankedArticle } from '@/rules/education/articles';
import { useHistory } from '@/store/member';
import { useSavedList, type SavedList } from '@/store/savedLists';
import { useToday } from '@/store/today';

interface RankedArticles extends Pick<SavedList<'education'>, 'download'> {
  /** Null until the first download. */
  ranked: RankedArticle[] | null;
}

/** Every phone downloads the same list, so the server learns nothing of what is suggested to her. */
export function useRankedArticles(): RankedArticles {
  const { items, download } = useSavedList('education');
  const history = useHistory();
  const today = useToday();
  const ranked = useMemo(() => items && rankArticles(items, educationTopics(history, today)), [items, history, today]);
  return { ranked, download };
}

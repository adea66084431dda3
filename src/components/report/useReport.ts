import { useMemo } from 'react';

import { checkById, readReport, type Report } from '@/rules';
import { useOpenFlags } from '@/store/flags';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';

/** Null when this phone holds no such check. */
export function useReport(checkId: string): Report | null {
  const history = useHistory();
  const flags = useOpenFlags();
  const today = useToday();
  return useMemo(() => {
    const check = checkById(history.checks, checkId);
    return check && readReport(check, history, flags, today);
  }, [checkId, history, flags, today]);
}

import { useMemo } from 'react';

import { checkById, readReport, type Report } from '@/rules';
import { useConcerns } from '@/store/concerns';
import { useHistory } from '@/store/member';

/** Of the check's corrected version, if it has one. Null when it is withdrawn, or not on this phone. */
export function useReport(checkId: string): Report | null {
  const history = useHistory();
  const concerns = useConcerns();
  return useMemo(() => {
    const check = checkById(history.checks, checkId);
    return check && readReport(check, history, concerns);
  }, [checkId, history, concerns]);
}

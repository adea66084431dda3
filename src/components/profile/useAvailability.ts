import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { UsernameAvailability } from '@/rules';
import { checkUsername } from '@/store/identity';

const TYPING_PAUSE_MS = 350;

/** Asks the server about `name` once she pauses. An answer is only ever that for the name now in the field. */
export function useAvailability(name: string, wanted: boolean): UseQueryResult<UsernameAvailability> {
  const [settled, setSettled] = useState(name);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(name), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [name]);

  return useQuery({
    queryKey: ['username', name],
    queryFn: () => checkUsername(name),
    enabled: wanted && settled === name,
    gcTime: 0,
  });
}

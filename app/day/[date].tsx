import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DayLogForm } from '@/components/calendar/DayLogForm';
import { DeleteLogButton } from '@/components/calendar/DeleteLogButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { periodDateFault, logOn } from '@/rules';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';

export default function DayLogScreen(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>();
  const today = useToday();
  const { profile, cycleLogs } = useHistory();
  const [openings, setOpenings] = useState(0);

  const fault = periodDateFault(date, profile, today);
  if (!fault) return <DayLogForm key={date + openings} date={date} onOvertaken={() => setOpenings(openings + 1)} />;

  const log = logOn(cycleLogs, date);
  const notYet = t(log ? 'calendar.day.ahead' : 'calendar.day.future');
  return (
    <Screen header={{ title: t('calendar.day.title'), modal: true }}>
      <EmptyState icon="calendar-outline" text={fault === 'future_date' ? notYet : t(`validation.${fault}`)}>
        <Button variant="outlined" label={t('common.back')} onPress={goBack} />
        {log && <DeleteLogButton log={log} onDeleted={goBack} />}
      </EmptyState>
    </Screen>
  );
}

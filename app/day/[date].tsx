import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DayLogForm } from '@/components/calendar/DayLogForm';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { isLocalDate } from '@/rules';
import { useToday } from '@/store/today';

export default function DayLogScreen(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>();
  const today = useToday();

  if (!isLocalDate(date) || date > today) {
    return (
      <Screen header={{ title: t('calendar.day.title'), modal: true }}>
        <EmptyState
          icon="calendar-outline"
          text={t(isLocalDate(date) ? 'calendar.day.future' : 'validation.invalid_date')}
        >
          <Button variant="outlined" label={t('common.back')} onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return <DayLogForm key={date} date={date} />;
}

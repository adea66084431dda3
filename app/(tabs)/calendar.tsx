import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CalendarKey } from '@/components/calendar/CalendarKey';
import { LearnedCycleOffer } from '@/components/calendar/LearnedCycleOffer';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { cycleInWords } from '@/components/cycle/cycleWords';
import { AdvisoryList } from '@/components/findings/AdvisoryList';
import { openDayLog } from '@/components/shell/routes';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Pager } from '@/components/ui/Pager';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { formatMonth } from '@/i18n/dates';
import { addMonthsTo, cycleToday, hasPeriods, monthAdvisories, monthOf } from '@/rules';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';

export default function CalendarScreen(): ReactElement {
  const history = useHistory();
  const today = useToday();
  const [monthsAhead, setMonthsAhead] = useState(0);

  const month = addMonthsTo(monthOf(today), monthsAhead);
  const cycle = cycleToday(history, today);

  return (
    <Screen>
      <PageTitle
        title={t('calendar.title')}
        subtitle={cycle ? t('calendar.todayIs', { position: cycleInWords(cycle) }) : t('calendar.subtitle')}
      />
      {!cycle && hasPeriods(history.profile) && <Notice text={t('calendar.noStart')} />}
      <Pager
        back={{ label: t('calendar.previousMonth'), onPress: () => setMonthsAhead(monthsAhead - 1) }}
        forward={{ label: t('calendar.nextMonth'), onPress: () => setMonthsAhead(monthsAhead + 1) }}
        variant="subheading"
        level={2}
        caption={formatMonth(month)}
      />
      <MonthGrid month={month} />
      {monthsAhead !== 0 && (
        <Button
          variant="plain"
          icon="today-outline"
          label={t('calendar.backToToday')}
          onPress={() => setMonthsAhead(0)}
        />
      )}
      <Button icon="add-circle-outline" label={t('calendar.logToday')} onPress={() => openDayLog(today)} />
      <Button
        variant="outlined"
        icon="water-outline"
        label={t('cycle.period.log')}
        onPress={() => router.push('/log-period')}
      />
      <AdvisoryList advisories={monthAdvisories(history, month, today)} silent />
      <LearnedCycleOffer />
      <CalendarKey month={month} />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { LearnedCycleOffer } from '@/components/findings/LearnedCycleOffer';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { t } from '@/i18n';
import { hasPeriods, type Report } from '@/rules';
import { useProfile } from '@/store/member';

import { CycleStrip } from './CycleStrip';
import { logSummaryLines } from './logWords';
import { CyclicalHints } from './CyclicalHints';

export function CycleSection({ report }: { report: Report }): ReactElement {
  const { check, cycle, baselineCycle, differentPhases, logSummary } = report;
  const profile = useProfile();
  const withoutCycle = hasPeriods(check.cycleProfile ?? profile) ? 'unknown' : 'noPeriods';

  return (
    <Section title={t('report.cycle.title')}>
      <Card gap="md" testID="cycle">
        {cycle ? (
          <>
            <CycleStrip label={t('report.cycle.thisCheck')} cycle={cycle} />
            {baselineCycle && <CycleStrip label={t('report.cycle.baseline')} cycle={baselineCycle} />}
            {differentPhases && (
              <AppText variant="secondary">
                {t(
                  cycle.estimated || baselineCycle?.estimated
                    ? 'report.cycle.probablyDifferentPhases'
                    : 'report.cycle.differentPhases',
                )}{' '}
                {t('report.cycle.phasesMatter')}
              </AppText>
            )}
            <AppText variant="caption" color="muted">
              {t('report.cycle.fromDates')}
            </AppText>
          </>
        ) : (
          <AppText variant="secondary">{t(`report.cycle.${withoutCycle}`)}</AppText>
        )}
      </Card>
      <CyclicalHints report={report} />
      <Card gap="xs" testID="log-summary">
        <AppText variant="caption" color="muted" level={3}>
          {t('report.logs.title', { days: logSummary.days })}
        </AppText>
        {logSummaryLines(logSummary).map((line) => (
          <AppText key={line} variant="secondary">
            {line}
          </AppText>
        ))}
      </Card>
      <LearnedCycleOffer />
    </Section>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { VerdictTag } from '@/components/findings/VerdictTag';
import { EarnedPoints } from '@/components/points/EarnedPoints';
import { AppText } from '@/components/ui/AppText';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { currentBaseline, SIDES, type Report } from '@/rules';
import { useMember } from '@/store/member';

import { Advice } from './Advice';
import { BaselineReset } from './BaselineReset';
import { CycleSection } from './CycleSection';
import { SideCard } from './SideCard';

function Details({ report, isBaseline }: { report: Report; isBaseline: boolean }): ReactElement {
  const { check, baseline, calm, advisories } = report;
  return (
    <>
      <Section title={t(baseline ? 'report.sides.title' : 'report.sides.firstTitle')}>
        <AppText variant="secondary" color="muted">
          {baseline ? t('report.sides.against', { date: formatDate(baseline.localDate) }) : t('report.sides.first')}
        </AppText>
        {SIDES.map((side) => (
          <SideCard key={side} report={report} side={side} />
        ))}
      </Section>
      <CycleSection report={report} />
      {!isBaseline && <BaselineReset check={check} />}
      <EarnedPoints check={check} quiet={!calm || advisories.length > 0} />
    </>
  );
}

/** `fresh` is a report that she has only just finished. */
export function ReportView({ report, fresh }: { report: Report; fresh: boolean }): ReactElement {
  const { check, advisories, recommendation } = report;
  const isBaseline = useMember(({ history }) => currentBaseline(history)?.id === check.id);

  return (
    <Screen
      header={{
        title: t('report.title'),
        trailing: fresh && <Button variant="plain" label={t('common.done')} onPress={() => router.dismissTo('/')} />,
      }}
      footer={<Button icon="document-text-outline" label={t('summary.open')} onPress={() => router.push('/summary')} />}
    >
      <Row wrap spread>
        <AppText variant="heading">{formatDate(check.localDate)}</AppText>
        {isBaseline && <Tag tone="primary" icon="bookmark" label={t('report.baseline.tag')} />}
        {/* Advisories can push the recommendation off the first screen. */}
        {advisories.length > 0 && recommendation === 'see_clinician' && <VerdictTag check={check} />}
      </Row>
      <Advice report={report} />
      <AppText variant="caption" color="muted">
        {t('common.notDiagnosis')}
      </AppText>
      <BelowTheFold>
        <Details report={report} isBaseline={isBaseline} />
      </BelowTheFold>
    </Screen>
  );
}

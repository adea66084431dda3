import type { ReactElement } from 'react';

import { AdvisoryList } from '@/components/findings/AdvisoryList';
import { ContactButton } from '@/components/findings/ContactButton';
import { FindingList } from '@/components/findings/FindingList';
import { flagLines } from '@/components/findings/findingWords';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { Report } from '@/rules';
import { useOpenFlags } from '@/store/flags';

import { RecommendationCard } from './RecommendationCard';

/** All that tells her what to do, in the order in which she should read it. */
export function Advice({ report }: { report: Report }): ReactElement {
  const { advisories, recommendation, openFlags, contactDate } = report;
  const [foremost] = openFlags;
  const awaitsContact = useOpenFlags().length > 0;
  return (
    <>
      <AdvisoryList advisories={advisories} referred={recommendation === 'see_clinician' || Boolean(foremost)} silent />
      <RecommendationCard report={report} />
      {contactDate ? (
        <Notice icon="call" text={t('report.recommendation.contacted', { date: formatDate(contactDate) })} />
      ) : null}
      {foremost && (
        <Notice tone="danger" icon="flag" title={t(`report.openFlags.${foremost.level}`)} testID="open-flags">
          <FindingList lines={flagLines(openFlags)} />
        </Notice>
      )}
      {awaitsContact && <ContactButton />}
    </>
  );
}

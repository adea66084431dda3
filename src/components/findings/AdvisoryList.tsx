import type { ReactElement } from 'react';

import { ConcernAdvice } from '@/components/concerns/ConcernAdvice';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { EPISODE_KINDS, isInformation, type Advisory, type Information } from '@/rules';

import { FindingList, type FindingLine } from './FindingList';
import { groupBy, symptomInSentence, withSides } from './findingWords';

interface AdvisoryListProps {
  advisories: readonly Advisory[];
  /** The screen tells her to contact a clinician for some other reason. */
  referred?: boolean;
  silent?: boolean;
}

/** "See a clinician if it gets worse" would soften advice to see one now, so then her answers are only to be mentioned. */
function whenToAct({ code, symptom }: Advisory, referred: boolean): string {
  if (code === 'heavy_flow' || code === 'spotting' || code === 'long_period' || code === 'missed_periods') {
    return t(`findings.info.${code}`);
  }
  if (referred) return t('findings.info.mention');
  if (code === 'texture_note') return t('findings.info.texture_note');
  return t(symptom === 'swelling' ? 'findings.info.swelling' : 'findings.info.soreness');
}

/** The two sides of a finding share a line. */
function findingLines(advisories: Information[]): FindingLine[] {
  const nameOf = ({ code, symptom }: Information): string =>
    t(`findings.names.${code}`, { symptom: symptom ? symptomInSentence(symptom) : '' });
  return groupBy(advisories, nameOf).map(([name, group]) => {
    const date = group.at(-1)?.date;
    return { text: withSides(name, group), when: date && formatDate(date, 'short') };
  });
}

/** At most two notices: what in her day logs calls for a clinician, then what is for information. */
export function AdvisoryList({ advisories, referred = false, silent }: AdvisoryListProps): ReactElement {
  const pressing = EPISODE_KINDS.filter((kind) => advisories.some(({ code }) => code === kind));
  const informative = groupBy(advisories.filter(isInformation), (advisory) =>
    whenToAct(advisory, referred || pressing.length > 0),
  );

  return (
    <>
      <ConcernAdvice concerns={pressing.map((kind) => ({ kind, side: null }))} silent={silent} />
      {informative.length > 0 && (
        <Notice title={t('findings.info.title')} testID="information">
          {informative.map(([advice, group]) => (
            <Column key={advice} gap="xs">
              <FindingList lines={findingLines(group)} />
              <AppText variant="secondary">{advice}</AppText>
            </Column>
          ))}
        </Notice>
      )}
    </>
  );
}

import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { advisoryLevel, type Advisory } from '@/rules';

import { FindingList } from './FindingList';
import { findingLines, groupBy } from './findingWords';
import { FlagAdvice } from './FlagAdvice';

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

/** At most two notices: what calls for a clinician, then what is for information. */
export function AdvisoryList({ advisories, referred = false, silent }: AdvisoryListProps): ReactElement {
  const pressing = advisories.flatMap((finding) => {
    const level = advisoryLevel(finding);
    return level === 'info' ? [] : [{ level, finding }];
  });
  const informative = groupBy(
    advisories.filter((advisory) => advisoryLevel(advisory) === 'info'),
    (advisory) => whenToAct(advisory, referred || pressing.length > 0),
  );

  return (
    <>
      <FlagAdvice flags={pressing} silent={silent} />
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

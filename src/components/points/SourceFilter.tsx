import type { ReactElement } from 'react';

import { ChoiceChips } from '@/components/ui/ChoiceGroup';
import { t } from '@/i18n';
import type { PointSource } from '@/rules';
import { usePointBalance } from '@/store/points';

import { signedAmount } from './entryInWords';

interface SourceFilterProps {
  sources: PointSource[];
  /** Null shows them all. */
  value: PointSource | null;
  onChange: (source: PointSource | null) => void;
}

/** Each chip also gives what its source has added to the balance. */
export function SourceFilter({ sources, ...props }: SourceFilterProps): ReactElement {
  const { bySource } = usePointBalance();
  const choices = sources.map((value) => {
    const name = t(`points.sources.${value}`);
    return { value, label: bySource[value] === 0 ? name : `${name} ${signedAmount(bySource[value])}` };
  });
  return (
    <ChoiceChips
      {...props}
      label={t('points.ledger.filter')}
      choices={[{ value: null, label: t('points.sources.all') }, ...choices]}
    />
  );
}

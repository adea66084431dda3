import { Fragment, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { useConcerns } from '@/store/concerns';
import { useToday } from '@/store/today';

import { NamedRow } from './ConcernRow';
import { callToAct, statusOf } from './concernWords';
import { KnowsButton } from './KnowsButton';
import { openCareStep } from './routes';

/** Following lists any beyond these. */
export const BANNER_ROWS = 3;

export function ConcernBanner(): ReactElement | null {
  const today = useToday();
  const pressing = useConcerns().filter(({ state }) => state === 'act');
  if (pressing.length === 0) return null;

  const { title, text } = callToAct(pressing);
  const hidden = pressing.length - BANNER_ROWS;
  const shown = pressing.slice(0, BANNER_ROWS);
  const asking = shown.every((concern) => concern.asking);
  return (
    <Notice tone="danger" title={title} testID="red-flag-banner">
      {shown.map((concern) => (
        <Fragment key={concern.id}>
          <NamedRow concern={concern} line={statusOf(concern, today)} />
          <KnowsButton concern={concern} />
        </Fragment>
      ))}
      {hidden > 0 && (
        <AppText variant="secondary" bold>
          {t('concerns.banner.more', { count: hidden })}
        </AppText>
      )}
      <AppText variant="secondary">{text}</AppText>
      <Button
        variant="outlined"
        tone="danger"
        label={t(asking ? 'concerns.status.ask' : 'concerns.banner.contacted')}
        onPress={() => openCareStep(shown, asking ? undefined : 'contacted')}
      />
    </Notice>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { openCareStep } from '@/components/shell/routes';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { useConcerns } from '@/store/concerns';
import { useToday } from '@/store/today';
import { space } from '@/theme';

import { NamedRow } from './ConcernRow';
import { callToAct, statusOf } from './concernWords';
import { KnowsButton } from './KnowsButton';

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
      <AppText variant="secondary">{text}</AppText>
      {shown.map((concern) => (
        <Column key={concern.id} style={styles.concern}>
          <NamedRow concern={concern} line={statusOf(concern, today)} />
          <KnowsButton concern={concern} />
        </Column>
      ))}
      {hidden > 0 && (
        <AppText variant="secondary" bold>
          {t('concerns.banner.more', { count: hidden })}
        </AppText>
      )}
      <Button
        variant="outlined"
        tone="danger"
        label={t(asking ? 'concerns.status.ask' : 'concerns.banner.contacted')}
        onPress={() => openCareStep(shown, asking ? undefined : 'contacted')}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ concern: { marginVertical: space.xs } });

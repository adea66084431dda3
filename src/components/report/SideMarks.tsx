import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BodyMap } from '@/components/bodyMap/BodyMap';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { findingOf, type Report, type Side } from '@/rules';
import { useHistory } from '@/store/member';

import { markStories } from './markStories';

export function SideMarks({ report, side }: { report: Report; side: Side }): ReactElement | null {
  const stories = markStories(report, side, useHistory());
  if (stories.length === 0) return null;

  const { check, goneLesions } = report;
  return (
    <Column>
      <BodyMap
        side={side}
        state={findingOf(check, side).state ?? 'natural'}
        marks={check.lesions}
        earlierMarks={goneLesions}
      />
      {stories.map(({ id, place, history }) => (
        <View accessible key={id}>
          <AppText variant="secondary" bold>
            {place}
          </AppText>
          <AppText variant="secondary">{history}</AppText>
        </View>
      ))}
      <AppText variant="caption" color="muted">
        {t('report.marks.approximate')}
      </AppText>
    </Column>
  );
}

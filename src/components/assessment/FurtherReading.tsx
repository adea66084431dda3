import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { Column, Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import type { Reading } from '@/rules/education/assessment';
import { SOURCES } from '@/rules/education/sources';
import { space, useColors } from '@/theme';

/** The foot of an explanation: where it comes from, and the articles that go with it. */
export function FurtherReading({ subject, sources, topic }: Reading & { subject: string }): ReactElement {
  return (
    <Column gap="xs" style={[styles.foot, { borderColor: useColors().border }]}>
      <AppText variant="caption" color="muted">
        {t('assessment.sources', { count: sources.length })}
      </AppText>
      {sources.map((name) => {
        const { publisher, title, url } = SOURCES[name];
        return <ExternalLink key={name} title={publisher} detail={title} url={url} />;
      })}
      {topic && (
        <Row style={styles.related}>
          <Button
            variant="plain"
            icon="reader-outline"
            label={t('assessment.related')}
            spokenLabel={t('assessment.relatedTo', { subject })}
            onPress={() => router.push({ pathname: '/education', params: { topic } })}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  foot: { marginTop: space.xs, marginBottom: -space.xs, paddingTop: space.md - space.xs, borderTopWidth: 1 },
  // Lines the button's icon up with those of the links.
  related: { marginLeft: -space.sm },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOnline } from '@/api/connection';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { StatBlock } from '@/components/ui/StatBlock';
import { Tag } from '@/components/ui/Tag';
import { t } from '@/i18n';
import { formatDate, formatTime } from '@/i18n/dates';
import { isLocalDate, knownProfile, type AskedField, type Profile } from '@/rules';
import { useHistory, useMember } from '@/store/member';
import { useSyncStatus } from '@/store/syncing';
import { useToday } from '@/store/today';

import { choicesFor } from './choices';
import { fieldsOf, TOPIC_ICONS, type Topic } from './topics';

const isBlank = (answer: unknown): boolean => String(answer ?? '').trim() === '';

function answerInWords(profile: Profile, field: AskedField): string {
  const answer = profile[field];
  if (isBlank(answer)) return t('profile.notSet');
  if (field === 'reminderTime') return formatTime(profile[field]);
  if (isLocalDate(answer)) return formatDate(answer, 'short');
  if (field === 'cycleLength' || field === 'periodLength') return t('profile.days', { count: profile[field] });
  return choicesFor(field)?.find(({ value }) => value === answer)?.label ?? String(answer);
}

/** Her answers on one topic. Pressing it opens their form. */
export function TopicCard({ topic }: { topic: Topic }): ReactElement {
  const profile = knownProfile(useHistory(), useToday());
  const edits = useMember(({ documents }) => documents.profileEdits);
  const refusedEdits = useMember(({ documents }) => documents.refusedEdits);
  const online = useOnline();
  const failing = useSyncStatus((status) => status.failures > 0);

  const title = t(`profile.topics.${topic}`);
  const answers = fieldsOf(topic, profile.periodStatus, profile.checkTiming).map((field) => ({
    field,
    label: t(`profile.fields.${field}`),
    value: answerInWords(profile, field),
  }));
  const unsent = answers.filter(({ field }) => field in edits);
  const refused = unsent.filter(({ field }) => refusedEdits[field] === edits[field]);
  // An edit that is simply on its way is not worth a mention.
  const waiting = refused.length > 0 || (unsent.length > 0 && (failing || !online));
  const spoken = [
    t('profile.edit', { topic: title }),
    ...answers.map(({ label, value }) => `${label}: ${value}`),
    ...(waiting ? [t('profile.unsent')] : []),
  ];

  return (
    <Section title={title} icon={TOPIC_ICONS[topic]}>
      <Card action={{ label: spoken.join('. '), onPress: () => router.push(`/edit-profile/${topic}`) }}>
        <Row>
          <Row wrap gap="md" style={styles.answers}>
            {answers.map(({ field, label, value }) => (
              <View key={field} style={styles.answer}>
                <StatBlock label={label} value={value} color={isBlank(profile[field]) ? 'muted' : 'text'} />
              </View>
            ))}
          </Row>
          <Icon name="chevron-forward" size={20} color="muted" />
        </Row>
        {waiting && <Tag tone="warning" icon="cloud-upload-outline" label={t('profile.unsent')} />}
      </Card>
      {refused.length > 0 && (
        <Notice tone="warning" text={t('profile.refused', { fields: refused.map(({ label }) => label).join(', ') })} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  answers: { flex: 1, alignItems: 'flex-start' },
  // Two columns, until large text needs the whole line.
  answer: { minWidth: '45%', maxWidth: '100%' },
});

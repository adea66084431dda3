import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { space, useColors, type Tone } from '@/theme';

interface AdviceCardProps {
  title: string;
  icon: IconName;
  /** Neither red nor green when absent. */
  tone?: Tone;
  testID: string;
  children: ReactNode;
}

/** The card that opens a report or a concern's page. */
export function AdviceCard({ title, icon, tone, testID, children }: AdviceCardProps): ReactElement {
  const colors = useColors();
  const paint = {
    borderColor: colors[tone ?? 'outline'],
    backgroundColor: colors[tone === 'danger' ? 'dangerTint' : 'card'],
  };
  return (
    <Card testID={testID} style={[styles.card, paint]}>
      <Row>
        <Icon name={icon} size={24} color={tone} />
        <AppText variant="heading" level={2} color={tone}>
          {title}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md - space.xs } });

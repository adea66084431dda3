import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConcernPicture } from '@/components/shell/onDemand';
import { openConcern } from '@/components/shell/routes';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useLargeText } from '@/components/ui/useLargeText';
import type { Concern, ConcernName, ConcernState } from '@/rules';
import { useProfile } from '@/store/member';
import { useToday } from '@/store/today';
import { space, type ColorName, type Tone } from '@/theme';

import { concernName } from './concernName';
import { statusOf } from './concernWords';

export const STATE_LOOKS: Record<ConcernState, { tone?: Tone; icon: IconName }> = {
  act: { tone: 'danger', icon: 'warning' },
  waiting: { tone: 'warning', icon: 'time-outline' },
  examined: { icon: 'medkit-outline' },
  closed: { icon: 'archive-outline' },
};

const PICTURE_SIZE = 56;

interface NamedRowProps {
  concern: ConcernName & Pick<Concern, 'id' | 'mark'>;
  line: string;
  detail?: string;
  ink?: ColorName;
  icon?: IconName;
}

/** A concern's picture and name over a line about it. It opens the concern's page. */
export function NamedRow({ concern, line, detail, ink = 'text', icon }: NamedRowProps): ReactElement {
  const name = concernName(concern, useProfile());
  const largeText = useLargeText();
  return (
    <Touchable
      label={[name, line, detail].filter(Boolean).join('. ')}
      onPress={() => openConcern(concern.id)}
      style={styles.row}
    >
      {!largeText && <ConcernPicture concern={concern} size={PICTURE_SIZE} />}
      <View style={styles.words}>
        <AppText bold>{name}</AppText>
        <Row gap="xs">
          {icon && <Icon name={icon} size={16} color={ink} />}
          <AppText variant="secondary" color={ink}>
            {line}
          </AppText>
        </Row>
        {detail ? (
          <AppText variant="secondary" color="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={20} color="muted" />
    </Touchable>
  );
}

/** Says where the concern stands today. */
export function ConcernRow({ concern }: { concern: Concern }): ReactElement {
  const { tone, icon } = STATE_LOOKS[concern.state];
  return <NamedRow concern={concern} line={statusOf(concern, useToday())} ink={tone ?? 'muted'} icon={tone && icon} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md - space.xs },
  words: { flex: 1 },
});

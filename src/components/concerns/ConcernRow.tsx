import type { ReactElement } from 'react';

import { ConcernPicture } from '@/components/shell/onDemand';
import { openConcern } from '@/components/shell/routes';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { useLargeText } from '@/components/ui/useLargeText';
import type { Concern, ConcernName, ConcernState } from '@/rules';
import { useProfile } from '@/store/member';
import { useToday } from '@/store/today';
import type { ColorName, Tone } from '@/theme';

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
    <ListRow
      title={name}
      detail={detail}
      label={[name, line, detail].filter(Boolean).join('. ')}
      picture={!largeText && <ConcernPicture concern={concern} size={PICTURE_SIZE} />}
      onPress={() => openConcern(concern.id)}
    >
      <Row gap="xs">
        {icon && <Icon name={icon} size={16} color={ink} />}
        <AppText variant="secondary" color={ink}>
          {line}
        </AppText>
      </Row>
    </ListRow>
  );
}

/** Says where the concern stands today. */
export function ConcernRow({ concern }: { concern: Concern }): ReactElement {
  const { tone, icon } = STATE_LOOKS[concern.state];
  return <NamedRow concern={concern} line={statusOf(concern, useToday())} ink={tone ?? 'muted'} icon={tone && icon} />;
}

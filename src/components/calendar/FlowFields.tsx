import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/i18n';
import { FLOWS, hasPeriods, type CycleLog } from '@/rules';
import { useProfile } from '@/store/member';
import { space } from '@/theme';

type Bleeding = Pick<CycleLog, 'flow' | 'spotting'>;

export function FlowFields({
  flow,
  spotting,
  onChange,
}: Bleeding & { onChange: (change: Bleeding) => void }): ReactElement {
  return (
    <ChoiceGroup
      label={t(hasPeriods(useProfile()) ? 'calendar.day.flow' : 'calendar.day.bleeding')}
      choices={FLOWS.map((value) => ({ value, label: t(`calendar.flows.${value}`) }))}
      value={flow}
      onChange={(chosen) => onChange({ flow: chosen, spotting })}
    >
      {/* A box and not a chip, which would pass for a fifth kind of flow. */}
      {flow !== 'none' && (
        <Touchable
          role="checkbox"
          label={t('calendar.day.spotting')}
          aria-checked={Boolean(spotting)}
          onPress={() => onChange({ flow, spotting: !spotting })}
          style={styles.spotting}
        >
          <Icon name={spotting ? 'checkbox' : 'square-outline'} size={24} color={spotting ? 'primary' : 'muted'} />
          <AppText variant="secondary">{t('calendar.day.spotting')}</AppText>
        </Touchable>
      )}
    </ChoiceGroup>
  );
}

const styles = StyleSheet.create({
  spotting: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: -space.sm },
});

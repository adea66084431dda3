import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

interface SectionProps {
  title: string;
  icon?: IconName;
  children?: ReactNode;
}

export function Section({ title, icon, children }: SectionProps): ReactElement {
  return (
    <Column style={styles.section}>
      <Row>
        {icon && <Icon name={icon} color="primary" />}
        <AppText variant="subheading" level={2}>
          {title}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.sm } });

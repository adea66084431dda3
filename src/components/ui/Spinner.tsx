import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { t } from '@/i18n';
import { useColors } from '@/theme';

export function Spinner(): ReactElement {
  return <ActivityIndicator size="large" color={useColors().primary} aria-label={t('common.loading')} />;
}

import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';

/** A progress bar under its own words. */
export function Goal(props: ComponentProps<typeof ProgressBar>): ReactElement {
  return (
    <Column>
      <AppText variant="secondary" aria-hidden>
        {props.label}
      </AppText>
      <ProgressBar {...props} />
    </Column>
  );
}

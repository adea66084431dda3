import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';

import { ask } from '@/components/ui/ask';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { now, today } from '@/platform/stamps';
import { removeTemporaryFiles, shareText } from '@/platform/temporaryFiles';
import { useMember } from '@/store/member';

import { EXPORT_FILES } from './exportFiles';

const CHOICES = Object.keys(EXPORT_FILES) as (keyof typeof EXPORT_FILES)[];

async function chooseAndShare(): Promise<void> {
  const chosen = await ask({
    icon: 'download-outline',
    title: t('auth.export.title'),
    message: t('auth.export.message'),
    answers: CHOICES.map((value) => ({ value, label: t(`auth.export.${value}`) })),
  });
  if (!chosen) return;
  const { name, type, text } = EXPORT_FILES[chosen];
  await shareText(`${name}-${today()}`, type, text(useMember.getState(), now()));
}

export function ExportRow(): ReactElement {
  const exporting = useMutation({ mutationFn: chooseAndShare });
  const used = useRef(false);
  // A tab stays mounted, so the file goes when she moves to another screen.
  useFocusEffect(
    useCallback(
      () => () => {
        if (used.current) removeTemporaryFiles();
        used.current = false;
      },
      [],
    ),
  );

  const handleExport = (): void => {
    used.current = true;
    exporting.mutate();
  };

  return (
    <>
      <ListRow icon="download-outline" title={t('auth.export.title')} onPress={handleExport} />
      {exporting.isError && <Notice tone="danger" text={t('auth.export.failed')} alert />}
    </>
  );
}

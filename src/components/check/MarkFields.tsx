import { useState, type ReactElement } from 'react';

import { DateField } from '@/components/ui/DateField';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/i18n';
import { editMark, LIMITS, readSize, type Lesion } from '@/rules';
import { editDraft } from '@/store/draft';
import { useToday } from '@/store/today';

import { pastDateFault } from './answerWords';
import { useHold } from './hold';

export interface MarkProps {
  mark: Lesion;
  number: number;
}

const LONGEST_SIZE_TEXT = 30;

const sizeText = (sizeMm: number | null): string => (sizeMm === null ? '' : t('bodyMap.millimetres', { size: sizeMm }));

export function SizeField({ mark, number }: MarkProps): ReactElement {
  const [text, setText] = useState(sizeText(mark.sizeMm));
  // "1," is on its way to "1,5 cm", so the error waits until she leaves the field.
  const [typing, setTyping] = useState(false);
  const reading = readSize(text);
  const fault = 'fault' in reading ? reading.fault : null;
  useHold(fault && t('check.map.size.needsFix', { number }));

  function change(typed: string): void {
    setText(typed);
    setTyping(true);
    const read = readSize(typed);
    editDraft((draft) => editMark(draft, mark.id, { sizeMm: 'fault' in read ? null : read.sizeMm }));
  }

  function settle(): void {
    setTyping(false);
    if (!fault) setText(sizeText(mark.sizeMm));
  }

  return (
    <TextField
      label={t('check.map.size.label', { number })}
      hint={t('check.map.size.hint')}
      error={fault && !typing ? t(`check.map.size.${fault}`, LIMITS.sizeMm) : undefined}
      value={text}
      onChangeText={change}
      onBlur={settle}
      maxLength={LONGEST_SIZE_TEXT}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

export function FirstNoticedField({ mark, number }: MarkProps): ReactElement {
  const today = useToday();
  const [date, setDate] = useState(mark.firstNoticed ?? null);
  const error = date ? pastDateFault(date, today) : undefined;
  useHold(error ? t('check.map.noticed.needsFix', { number }) : null);

  function change(chosen: string | null): void {
    setDate(chosen);
    const firstNoticed = chosen && !pastDateFault(chosen, today) ? chosen : undefined;
    editDraft((draft) => editMark(draft, mark.id, { firstNoticed }));
  }

  return (
    <DateField
      label={t('check.map.noticed.label', { number })}
      hint={t('check.map.noticed.hint')}
      error={error}
      latest={today}
      value={date}
      onChange={change}
    />
  );
}

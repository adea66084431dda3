import { useRef, useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ChoiceChips, type Choice } from '@/components/ui/ChoiceGroup';
import { DateField } from '@/components/ui/DateField';
import { Column } from '@/components/ui/Layout';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/i18n';
import {
  earliestNotice,
  firstNoticedFault,
  LIMITS,
  LUMP_FEELS,
  readSize,
  SIZE_NAMES,
  sizeOfA,
  type Lesion,
  type LocalDate,
  type MarkPatch,
  type Size,
  type SizeComparison,
} from '@/rules';
import { useProfile } from '@/store/member';

import { useHold } from './hold';
import { sizeInWords } from './signWords';
import { TileChoice } from './Tile';

export interface MarkProps {
  mark: Lesion & { number: number };
  onEdit: (patch: MarkPatch) => void;
}

const LONGEST_SIZE_TEXT = 30;
const NO_SIZE: Size = { sizeMm: null, sizeLike: undefined };

function TypedSize({ mark, onEdit, autoFocus }: MarkProps & { autoFocus: boolean }): ReactElement {
  const { number, sizeMm, sizeLike } = mark;
  const [text, setText] = useState(sizeLike ? '' : sizeInWords(mark));
  // "1," is on its way to "1,5 cm", so the error waits until she leaves the field.
  const [typing, setTyping] = useState(false);
  // Text that cannot be read leaves her last whole size standing, not the "20" on the way to "200".
  const settled = useRef<Size>({ sizeMm, sizeLike });
  const reading = readSize(text);
  const fault = 'fault' in reading ? reading.fault : null;
  useHold(fault && t('check.size.needsFix', { number }));

  function change(typed: string): void {
    setText(typed);
    setTyping(true);
    const read = readSize(typed);
    onEdit({ ...NO_SIZE, ...('fault' in read ? settled.current : read) });
  }

  function settle(): void {
    setTyping(false);
    settled.current = { sizeMm, sizeLike };
  }

  const understood = fault || !text.trim() ? '' : sizeInWords(mark);
  return (
    <TextField
      label={t('check.size.label', { number })}
      placeholder={t('check.size.example')}
      error={fault && !typing ? t(`check.size.${fault}`, LIMITS.sizeMm) : undefined}
      value={text}
      onChangeText={change}
      onBlur={settle}
      maxLength={LONGEST_SIZE_TEXT}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
    >
      {understood && understood !== text ? (
        <AppText variant="caption" color="muted">
          {t('check.size.understood', { size: understood.toLowerCase() })}
        </AppText>
      ) : null}
    </TextField>
  );
}

/** A second press on her choice takes it back. */
export function SizeField({ mark, onEdit }: MarkProps): ReactElement {
  const [field, setField] = useState<'no' | 'kept' | 'asked'>(mark.sizeMm && !mark.sizeLike ? 'kept' : 'no');
  const chosen = field === 'no' ? mark.sizeLike : 'typed';

  function choose(choice: SizeComparison | 'typed'): void {
    setField(choice === 'typed' ? 'asked' : 'no');
    if (choice !== 'typed') onEdit(choice === chosen ? NO_SIZE : sizeOfA(choice));
    else if (field === 'no') onEdit(NO_SIZE);
  }

  const choices: Choice<SizeComparison | 'typed'>[] = [
    ...SIZE_NAMES.map((value) => ({ value, label: t(`check.size.things.${value}`) })),
    { value: 'typed', label: t('check.size.type') },
  ];
  return (
    <Column>
      <AppText variant="secondary" color="muted">
        {t('check.size.about')}
      </AppText>
      <ChoiceChips
        label={t('check.size.choices', { number: mark.number })}
        choices={choices}
        value={chosen}
        onChange={choose}
      />
      {field !== 'no' && <TypedSize mark={mark} onEdit={onEdit} autoFocus={field === 'asked'} />}
    </Column>
  );
}

export function FeelField({ mark: { feel, number }, onEdit }: MarkProps): ReactElement {
  return (
    <Column>
      <AppText variant="secondary" color="muted">
        {t('check.feel.label')}
      </AppText>
      {LUMP_FEELS.map((quality) => (
        <TileChoice
          key={quality}
          label={t(`check.feel.groups.${quality}`, { number })}
          choices={[true, false].map((value) => ({ value, label: t(`check.feel.${quality}.${value}`) }))}
          value={feel?.[quality]}
          onChange={(value) => onEdit({ feel: { ...feel, [quality]: value === feel?.[quality] ? undefined : value } })}
        />
      ))}
    </Column>
  );
}

/** `day` is the day of the check or sighting. */
export function FirstNoticedField({ mark, onEdit, day }: MarkProps & { day: LocalDate }): ReactElement {
  const { number } = mark;
  const profile = useProfile();
  const [date, setDate] = useState(mark.firstNoticed ?? null);
  const fault = date === null ? null : firstNoticedFault(date, profile, day);
  useHold(fault && t('check.map.noticed.needsFix', { number }));

  function change(chosen: string | null): void {
    setDate(chosen);
    onEdit({ firstNoticed: chosen && !firstNoticedFault(chosen, profile, day) ? chosen : undefined });
  }

  return (
    <DateField
      optional
      label={t('check.map.noticed.label', { number })}
      error={fault ? t(`check.map.noticed.${fault}`) : undefined}
      earliest={earliestNotice(profile)}
      latest={day}
      value={date}
      onChange={change}
    />
  );
}

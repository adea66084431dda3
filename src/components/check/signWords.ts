/** Her answers in words, for the check, its report and the clinician's summary. */
import { wordingFor } from '@/components/bodyMap/markWords';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import {
  LUMP_FEELS,
  type Fluid,
  type FollowedLump,
  type Lesion,
  type LumpFeel,
  type ReportedSign,
  type SideState,
} from '@/rules';

export function signName(sign: ReportedSign, state: SideState = 'natural'): string {
  return wordingFor(state, `signs.${sign}.name`);
}

/** "Clear, came by itself". Empty when she gave no detail. */
export function fluidInWords({ colour, byItself }: Fluid = {}): string {
  return listed([
    colour && t(`check.fluid.colours.${colour}`),
    byItself !== undefined && t(`check.fluid.byItself.${byItself}`),
  ]);
}

/** "Firm, moves, not sore". Empty when she gave no detail. */
export function feelInWords(feel: LumpFeel = {}): string {
  return listed(
    LUMP_FEELS.map((quality) => {
      const answer = feel[quality];
      return answer !== undefined && t(`check.feel.${quality}.${answer}`);
    }),
  );
}

/** "Like a pea (about 10 mm)" or "12 mm". Empty when she gave no size. */
export function sizeInWords({ sizeMm, sizeLike }: Pick<Lesion, 'sizeMm' | 'sizeLike'>): string {
  if (sizeMm === null) return '';
  const size = t('check.size.millimetres', { size: sizeMm });
  return sizeLike ? t('check.size.like', { thing: t(`check.size.things.${sizeLike}`).toLowerCase(), size }) : size;
}

/** When a lump was first noticed, and the last size that she gave it with the day on which she did. */
export function lumpPast({ mark, size }: FollowedLump): string[] {
  return [
    mark.firstNoticed && t('check.map.noticed.on', { date: formatDate(mark.firstNoticed, 'short') }),
    size &&
      t('check.size.on', {
        size: sizeInWords({ sizeMm: size.mm, sizeLike: size.like }),
        date: formatDate(size.date, 'short'),
      }),
  ].filter((line) => typeof line === 'string');
}

function listed(parts: (string | false | undefined)[]): string {
  const given = parts.filter((part) => typeof part === 'string');
  return given.map((part, index) => (index === 0 ? part : part.toLowerCase())).join(', ');
}

/** What a check asks. A new sign takes a row here, its words in `i18n/en/signs.ts` and its picture. */
import type { SideState } from '../types';

export const SCALES = [0, 1, 2, 3] as const;
export type Scale = (typeof SCALES)[number];

export const SCALE_SYMPTOMS = ['tenderness', 'swelling', 'pain'] as const;
export type ScaleSymptom = (typeof SCALE_SYMPTOMS)[number];

/** The yes-or-no fields of a stored check, on which its advice rests. */
export const SIGN_FIELDS = ['newLump', 'skinChange', 'discharge', 'hotOrFever'] as const;
export type SignField = (typeof SIGN_FIELDS)[number];

interface SignRow {
  field: SignField;
  notAskedOn?: SideState;
}

/** In the order asked. */
const SIGN_TABLE = {
  lump: { field: 'newLump' },
  dimpling: { field: 'skinChange' },
  rash: { field: 'skinChange' },
  shape: { field: 'skinChange' },
  nipple_in: { field: 'skinChange', notAskedOn: 'flat' },
  fluid: { field: 'discharge' },
  heat: { field: 'hotOrFever' },
  fever: { field: 'hotOrFever' },
} as const satisfies Record<string, SignRow>;

export type Sign = keyof typeof SIGN_TABLE;
export const SIGNS = Object.keys(SIGN_TABLE) as readonly Sign[];

/** What a yes means when the record does not say which sign it was. */
const BARE_YES = {
  newLump: 'lump',
  skinChange: 'skinChange',
  discharge: 'fluid',
  hotOrFever: 'hotOrFever',
} as const satisfies Record<SignField, Sign | SignField>;

/** A sign, or a yes to a question that covered several. */
export type ReportedSign = Sign | (typeof BARE_YES)[SignField];
export const REPORTED_SIGNS: readonly ReportedSign[] = [...new Set([...SIGNS, ...Object.values(BARE_YES)])];

const rowOf = (sign: Sign): SignRow => SIGN_TABLE[sign];

export const isSign = (name: string): name is Sign => SIGNS.some((sign) => sign === name);

export const fieldOfSign = (sign: ReportedSign): SignField => (isSign(sign) ? rowOf(sign).field : sign);

export const isUrgentSign = (sign: ReportedSign): boolean => fieldOfSign(sign) === 'hotOrFever';

export const signsAskedOn = (state: SideState): Sign[] => SIGNS.filter((sign) => rowOf(sign).notAskedOn !== state);

export function fieldsFromSigns(signs: readonly ReportedSign[]): Record<SignField, boolean> {
  const raised = signs.map(fieldOfSign);
  return Object.fromEntries(SIGN_FIELDS.map((field) => [field, raised.includes(field)])) as Record<SignField, boolean>;
}

interface SignAnswers extends Partial<Record<SignField, boolean | null>> {
  signs?: Sign[];
  signOutcomes?: Partial<Record<ReportedSign, string>>;
}

/** Everything that one side of a check, or a sighting, says is there. In a check, `lump` means a new one. */
export function reportedSigns(answers: SignAnswers): ReportedSign[] {
  const { signs = [], signOutcomes } = answers;
  const isBare = (field: SignField): boolean => {
    const yes = BARE_YES[field];
    const stillThere = !isSign(yes) && (signOutcomes?.[yes] ?? 'gone') !== 'gone';
    return stillThere || !signs.some((sign) => fieldOfSign(sign) === field);
  };
  return [...signs, ...SIGN_FIELDS.filter((field) => answers[field] && isBare(field)).map((field) => BARE_YES[field])];
}

import { radius, space, typeScale, useColors } from '@/theme';

const { fontFamily, fontSize } = typeScale.body;

const BOX = {
  minHeight: 48,
  minWidth: 0,
  padding: space.md - space.xs,
  borderRadius: radius.md,
  borderWidth: 1,
  fontFamily,
  fontSize,
};

type FieldStyle = typeof BOX & Record<'color' | 'backgroundColor' | 'borderColor', string>;

/** The box of a text, date or time field. */
export function useFieldStyle(invalid: boolean): FieldStyle {
  const colors = useColors();
  return {
    ...BOX,
    color: colors.text,
    backgroundColor: colors.field,
    borderColor: colors[invalid ? 'danger' : 'outline'],
  };
}

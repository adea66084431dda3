import { t } from '@/i18n';
import type { Scale, ScaleSymptom, Side } from '@/rules';

export const symptomInSentence = (symptom: ScaleSymptom): string => t(`common.symptoms.${symptom}`).toLowerCase();
export const scaleInSentence = (step: Scale): string => t(`common.scale.${step}`).toLowerCase();

/** The items that share a name, in the order first given. */
export function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): [string, [Item, ...Item[]]][] {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups];
}

/** Adds the side that these things were on, or "both sides". */
export function withSides(name: string, things: readonly { side?: Side }[]): string {
  const [side, otherSide] = new Set(things.map((thing) => thing.side));
  return side ? t(`findings.onSide.${otherSide ? 'both' : side}`, { name }) : name;
}

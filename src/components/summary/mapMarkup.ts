import { FIGURE_SIZE, FIGURE_STROKES, figureLabels, figurePaths } from '@/components/bodyMap/figure';
import { t } from '@/i18n';
import type { Lesion } from '@/rules';

import type { SummaryMap } from './content';
import { markup, type Markup } from './markup';

const placeOf = ({ x, y }: Lesion): string => `translate(${x * FIGURE_SIZE} ${y * FIGURE_SIZE})`;

/** On paper the figure is about 4 cm wide, so its marks and words are larger than on screen. */
export function mapMarkup({ side, state, marks, gone }: SummaryMap): Markup {
  const paths = figurePaths(side, state).map(
    ({ d, kind }) =>
      markup`<path class="${kind}" d="${d}" stroke-width="${kind === 'body' ? 0 : FIGURE_STROKES[kind]}"/>`,
  );
  const labels = figureLabels(side).map(
    ({ name, x, y, anchor }) =>
      markup`<text x="${x}" y="${y}" text-anchor="${anchor}">${t(`bodyMap.labels.${name}`)}</text>`,
  );
  const rings = gone.map((mark) => markup`<circle class="gone" transform="${placeOf(mark)}" r="52"/>`);
  const dots = marks.map(
    (mark, index) =>
      markup`<g class="mark" transform="${placeOf(mark)}"><circle r="54"/><text y="26">${index + 1}</text></g>`,
  );
  return markup`<figure>
    <svg viewBox="0 0 ${FIGURE_SIZE} ${FIGURE_SIZE}">${[paths, labels, rings, dots]}</svg>
    <figcaption>${t(`bodyMap.side.${side}`)}</figcaption>
  </figure>`;
}

import { markup, type Markup } from '@/components/summary/markup';
import { t } from '@/i18n';
import { palettes, type ColorName, type Palette } from '@/theme';

import { baselineOf, type Drawing, type Shape } from './drawing';
import { mapDrawing, type MapContent } from './mapDrawing';

const { light } = palettes;
/** Greys only, so that a monochrome printer or a fax loses nothing. */
const PAPER: Palette = {
  ...light,
  figure: light.background,
  figureShade: light.border,
  figureLine: light.text,
  primary: light.text,
};

function drawingMarkup({ frame, shapes }: Drawing, palette: Palette): Markup {
  const ink = (name?: ColorName): string => (name ? palette[name] : 'none');
  const shapeMarkup = (shape: Shape): Markup =>
    'text' in shape
      ? markup`<text transform="${shape.transform}" y="${baselineOf(shape)}" font-size="${shape.size}"
          font-weight="${shape.bold ? 'bold' : 'normal'}" fill="${ink(shape.fill)}">${shape.text}</text>`
      : markup`<path transform="${shape.transform}" d="${shape.d}" fill="${ink(shape.fill)}" stroke="${ink(shape.stroke)}"
          stroke-width="${shape.width ?? 0}" stroke-dasharray="${shape.dash ?? 'none'}" opacity="${shape.opacity ?? 1}"/>`;
  return markup`<svg viewBox="${frame.join(' ')}" stroke-linecap="round" stroke-linejoin="round" text-anchor="middle"
    style="display: block; width: 100%; border: 0.5pt solid ${palette.border}">${shapes.map(shapeMarkup)}</svg>`;
}

/** One side for the printed summary, as a clinician facing her sees it. */
export function mapMarkup(content: MapContent): Markup {
  return markup`<figure>
    ${drawingMarkup(mapDrawing(content, 'clinician'), PAPER)}
    <figcaption>${t(`bodyMap.views.clinician.${content.side}`)}</figcaption>
  </figure>`;
}

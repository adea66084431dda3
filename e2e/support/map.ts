import type { Page } from '@playwright/test';
import { shownAt } from '../../src/components/bodyMap/mapViews';
import type { MapPoint, Side } from '../../src/rules';

/** Where her map shows a stored point, in pixels from the map's corner. */
export async function onMap(page: Page, side: Side, point: MapPoint): Promise<MapPoint> {
  const { width, height } = (await page.getByTestId('body-map').boundingBox())!;
  const { x, y } = shownAt(side, point);
  return { x: x * width, y: y * height };
}

/** Taps the place of a stored point, such as `pointAt` gives. */
export async function tapMap(page: Page, side: Side, point: MapPoint): Promise<void> {
  await page.getByTestId('body-map').click({ position: await onMap(page, side, point) });
}

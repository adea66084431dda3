import type { Locator } from '@playwright/test';
import { aHistory, aProfile, logsFrom } from '../testing/builders';
import { aLumpSinceJuly, periodsFrom, withChecks } from '../testing/stories';
import { auditScreen, expect, shoot, signIn, test } from './support';
import { openLatest, press, shown } from './support/report';

const topOf = async (part: Locator) => (await part.boundingBox())!.y;

test('a mark is told with its history, beside what is still open', async ({ page, api, setClock }) => {
  await setClock('2027-08-10T09:00:00Z');
  await openLatest(page, api, aLumpSinceJuly());
  await expect(shown(page, 'side-right')).toContainText(
    'Changed. First noticed 8 Jul 2027. Size: 9 mm on 8 Jul 2027, 12 mm on 9 Aug 2027',
  );
  await expect(shown(page, 'side-right')).toContainText('Mild, up from none');
  await expect(shown(page, 'side-left')).toContainText('None, down from mild');
  await expect(shown(page, 'open-flags')).toContainText('New lump or thickening, right side (8 Jul 2027)');
  await expect(shown(page, 'information')).toContainText('Mention this when you speak to a clinician');
  await expect(shown(page, 'cycle')).toContainText('The two checks fell in different phases');
  await auditScreen(page);
  await shoot(page, 'report-lump');
});

/** Imported before the router, so that her database opens while the screens' code loads. */
import { removeTemporaryFiles } from '@/platform/temporaryFiles';

import { startApp } from './account';
import { loadGuideChoices } from './guideChoices';

void startApp({ preview: true });
void loadGuideChoices();
removeTemporaryFiles();

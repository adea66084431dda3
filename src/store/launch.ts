/** Imported before the router, so that her database opens while the screens' code loads. */
import { startApp } from './account';
import { loadGuideChoices } from './guideChoices';

void startApp();
void loadGuideChoices();

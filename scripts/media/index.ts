/** Draws everything under assets/. Run it from the project's root with `npm run media`; it needs ffmpeg. */
import { makeIcons } from './icons';
import { makeVideos } from './videos';

void makeIcons().then(makeVideos);

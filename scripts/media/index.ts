/** Draws everything under assets/. Run it from the project's root with `npm run media`. */
import { makeIcons } from './icons';

void makeIcons();

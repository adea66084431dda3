import { openFlags, type HealthHistory, type LocalDate, type RedFlag } from '@/rules';
import { dateOfDay } from '@/rules/dates';
import { advisoryOf, flaggedEpisodes } from '@/rules/cycle/logAdvisories';

const dayOf = ({ finding }: RedFlag): LocalDate | undefined => ('date' in finding ? finding.date : undefined);

/** The open flags that a change to her day logs or her profile would take away. */
export function flagsLost(before: HealthHistory, after: HealthHistory, today: LocalDate): RedFlag[] {
  const open = openFlags(before, null, today);
  const remaining = openFlags(after, null, today);
  const like = (flag: RedFlag, flags: RedFlag[]): RedFlag[] =>
    flags.filter(({ finding }) => finding.code === flag.finding.code);

  // Filling in a day can join two stretches, and one flag then stands for both.
  const isAbsorbed = (flag: RedFlag): boolean =>
    flaggedEpisodes(after).some(
      (episode) =>
        episode.code === flag.finding.code &&
        episode.days.some((day) => dateOfDay(day) === dayOf(flag)) &&
        like(flag, remaining).some((other) => dayOf(other) === advisoryOf(episode).date),
    );
  // Counted by kind, since changing a stretch's first day moves its flag without closing it.
  return open.filter((flag) => like(flag, remaining).length < like(flag, open).length && !isAbsorbed(flag));
}

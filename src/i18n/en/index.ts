import { assessment } from './assessment';
import { auth } from './auth';
import { bodyMap } from './bodyMap';
import { calendar } from './calendar';
import { check } from './check';
import { common } from './common';
import { concerns } from './concerns';
import { cycle } from './cycle';
import { education } from './education';
import { errors } from './errors';
import { findings } from './findings';
import { guide } from './guide';
import { history } from './history';
import { home } from './home';
import { notices } from './notices';
import { points } from './points';
import { privacy } from './privacy';
import { profile } from './profile';
import { quiz } from './quiz';
import { recovery } from './recovery';
import { report } from './report';
import { shell } from './shell';
import { signs } from './signs';
import { summary } from './summary';
import { validation } from './validation';

export const en = {
  assessment,
  auth,
  bodyMap,
  calendar,
  check,
  common,
  concerns,
  cycle,
  education,
  errors,
  findings,
  guide,
  history,
  home,
  notices,
  points,
  privacy,
  profile,
  quiz,
  recovery,
  report,
  shell,
  signs,
  summary,
  validation,
} as const;

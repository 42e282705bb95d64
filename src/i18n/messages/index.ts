import { about } from './about';
import { backup } from './backup';
import { backupProblems } from './backup-problems';
import { calendar } from './calendar';
import { common } from './common';
import { csv } from './csv';
import { format } from './format';
import { goalEditor } from './goal-editor';
import { goals } from './goals';
import { loop } from './loop';
import { occurrence } from './occurrence';
import { pause } from './pause';
import { reminders } from './reminders';
import { routines } from './routines';
import { schedule } from './schedule';
import { settings } from './settings';
import { shortcuts } from './shortcuts';
import { stats } from './stats';
import { templates } from './templates';
import { today } from './today';
import { todos } from './todos';
import { validation } from './validation';

export const MESSAGES = {
  about,
  backup,
  backupProblems,
  calendar,
  common,
  csv,
  format,
  goalEditor,
  goals,
  loop,
  occurrence,
  pause,
  reminders,
  routines,
  schedule,
  settings,
  shortcuts,
  stats,
  templates,
  today,
  todos,
  validation,
};

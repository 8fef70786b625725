import { costs } from './costs';
import { plan } from './plan';
import { tasks } from './tasks';
import { timeZones } from './time-zones';

export const funeral = { ...plan, ...tasks, ...costs, timeZones };

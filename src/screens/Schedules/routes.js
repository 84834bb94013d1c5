import { ScheduleDetailScreen } from './ScheduleDetailScreen';
import { ScheduleEditScreen } from './ScheduleEditScreen';
import { ScheduleResultScreen } from './ScheduleResultScreen';
import { SchedulesScreen } from './SchedulesScreen';

export const scheduleRoutes = [
  { name: 'Schedules', component: SchedulesScreen, path: 'schedules' },
  { name: 'ScheduleDetail', component: ScheduleDetailScreen, path: 'schedules/:scheduleId' },
  { name: 'ScheduleEdit', component: ScheduleEditScreen },
  { name: 'ScheduleResult', component: ScheduleResultScreen },
];

import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { refreshList } from './listService.js';
import { screenAllCustomers } from './service.js';

export const sanctionsJobs = [
  { name: 'refresh_sanctions_list', intervalMs: millisecondsInHour, run: refreshList },
  { name: 'screen_customers', intervalMs: millisecondsInMinute, run: screenAllCustomers },
];

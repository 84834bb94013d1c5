import { TaxReportScreen } from './TaxReportScreen';

export const taxRoutes = [{ name: 'TaxReport', component: TaxReportScreen, path: 'tax' }];

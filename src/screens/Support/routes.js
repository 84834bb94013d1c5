import { AboutScreen } from './AboutScreen';
import { CaseDetailScreen } from './Cases/CaseDetailScreen';
import { ComplaintScreen, ReportProblemScreen } from './Cases/CaseFormScreens';
import { CasesScreen } from './Cases/CasesScreen';
import { SupportScreen } from './SupportScreen';

/** These also open while signed out. */
export const publicSupportRoutes = [
  { name: 'Support', component: SupportScreen, path: 'support' },
  { name: 'About', component: AboutScreen, path: 'about' },
];

export const supportRoutes = [
  ...publicSupportRoutes,
  { name: 'Cases', component: CasesScreen, path: 'cases' },
  { name: 'CaseDetail', component: CaseDetailScreen, path: 'cases/:caseId' },
  { name: 'Complaint', component: ComplaintScreen, path: 'complaint' },
  { name: 'ReportProblem', component: ReportProblemScreen },
];

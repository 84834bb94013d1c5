import { describeList, replaceList } from '../src/modules/identity/sanctions/listService.js';

/** Nobody on this list exists. */
export const INVENTED_ENTRIES = [
  {
    reference: '9001',
    type: 'Individual',
    names: [
      { text: 'Zoltan Ferenc Marzipanov', isWeak: false },
      { text: 'Zoltan Kestrelli', isWeak: false },
      { text: 'Kestrel', isWeak: true },
    ],
    birthDates: '1968-03-14',
    birthPlace: 'Strelsau, Ruritania',
    citizenship: 'Ruritania',
    information: 'Arranged arms shipments as the director of Vulgaria Freight.',
    regime: 'Autonomous (Ruritania)',
  },
  {
    reference: '9002',
    type: 'Individual',
    names: [{ text: 'Théodule Okonkwara', isWeak: false }],
    birthDates: 'Approximately 1974, 2/06/1975',
    birthPlace: '',
    citizenship: 'Zamunda',
    information: 'Commander of an armed group.',
    regime: 'Autonomous (Zamunda)',
  },
  {
    reference: '9003',
    type: 'Entity',
    names: [{ text: 'Vulgaria Freight LLC', isWeak: false }],
    birthDates: '',
    birthPlace: '',
    citizenship: '',
    information: '',
    regime: 'Autonomous (Ruritania)',
  },
];

/** Leaves an imported list in place. */
export async function loadInventedSanctionsList(context) {
  const { loadedAt } = await describeList(context);
  if (!loadedAt) await replaceList(context, INVENTED_ENTRIES);
}

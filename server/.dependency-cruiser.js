// From the top down. A module imports from its own group and from the groups below it.
const GROUPS = [
  'operations',
  'views',
  'support',
  'automation',
  'sending',
  'saving',
  'trading',
  'funding',
  'identity',
  'core',
];

const upwardImportRules = GROUPS.slice(1).map((group, index) => ({
  name: `no-upward-import-from-${group}`,
  from: { path: `^src/modules/${group}/` },
  to: { path: `^src/modules/(${GROUPS.slice(0, index + 1).join('|')})/` },
}));

const rules = [
  ...upwardImportRules,
  {
    name: 'no-cycle-between-files',
    from: {},
    to: { circular: true },
  },
  {
    name: 'no-cycle-between-modules',
    scope: 'folder',
    from: { path: '^src/modules/[^/]+/[^/]+$' },
    to: { circular: true },
  },
  {
    name: 'no-foreign-repository',
    from: { path: '^(src/modules/[^/]+/[^/]+|src)/' },
    to: { path: '[rR]epository[.]js$', pathNot: '^$1/[^/]+$' },
  },
  {
    name: 'no-module-import-from-infrastructure',
    from: { path: '^src/(db|jobs|utils)/' },
    to: { path: '^src/modules/' },
  },
];

export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: { includeOnly: '^src/' },
};

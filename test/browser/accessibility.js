import { AxeBuilder } from '@axe-core/playwright';

const REPORTED_IMPACTS = ['serious', 'critical'];
// These concern Tab-key focus in react-native-web's scroll views and React Navigation's hidden
// screens. Neither exists on a phone.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

export async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations
    .filter((violation) => REPORTED_IMPACTS.includes(violation.impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

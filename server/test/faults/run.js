import { runFaultScenario } from './scenario.js';

const FAULT_COUNT = 50;
const MAXIMUM_TRANSFER_SECONDS = 120;

console.log(`Injecting ${FAULT_COUNT} faults. This takes a few minutes.`);
const { actionCount, slowestTransferSeconds, violations } = await runFaultScenario({
  faultCount: FAULT_COUNT,
  actionCount: 5000,
});

if (slowestTransferSeconds > MAXIMUM_TRANSFER_SECONDS) {
  violations.push(`A transfer took more than ${MAXIMUM_TRANSFER_SECONDS} seconds`);
}

console.log(`Acknowledged money actions: ${actionCount}`);
console.log(`Slowest transfer: ${slowestTransferSeconds} s`);
console.log(`Violations: ${violations.length}`);
for (const violation of violations) console.log(`  ${violation}`);
process.exitCode = violations.length > 0 ? 1 : 0;

import { ChangeEmailScreen } from './ChangeEmailScreen';
import { ConfirmEmailScreen } from './ConfirmEmailScreen';
import { DevicesScreen } from './DevicesScreen';
import { RecoveryCodesScreen } from './RecoveryCodesScreen';
import { TwoStepScreen } from './TwoStepScreen';
import { TwoStepSetupScreen } from './TwoStepSetupScreen';
import { TwoStepTurnOffScreen } from './TwoStepTurnOffScreen';

export const securityRoutes = [
  { name: 'ChangeEmail', component: ChangeEmailScreen, path: 'settings/email' },
  { name: 'ConfirmEmail', component: ConfirmEmailScreen },
  { name: 'Devices', component: DevicesScreen, path: 'settings/devices' },
  { name: 'TwoStep', component: TwoStepScreen, path: 'settings/two-step' },
  { name: 'TwoStepSetup', component: TwoStepSetupScreen },
  { name: 'TwoStepTurnOff', component: TwoStepTurnOffScreen },
  { name: 'RecoveryCodes', component: RecoveryCodesScreen },
];

import { ChangeAddressScreen } from './ChangeAddressScreen';
import { ChangeNameScreen } from './ChangeNameScreen';
import { ChangePhoneScreen } from './ChangePhoneScreen';
import { DetailsScreen } from './DetailsScreen';

export const detailsRoutes = [
  { name: 'Details', component: DetailsScreen, path: 'settings/details' },
  { name: 'ChangePhone', component: ChangePhoneScreen },
  {
    name: 'ChangeAddress',
    component: ChangeAddressScreen,
    path: 'settings/address',
    isVerificationRequired: true,
  },
  {
    name: 'ChangeName',
    component: ChangeNameScreen,
    path: 'settings/name',
    isVerificationRequired: true,
  },
];

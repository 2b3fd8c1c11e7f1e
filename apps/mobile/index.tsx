import { registerRootComponent } from 'expo';

import { setApiUrl } from '@/api/client';
import { App } from '@/App';
import { createNativeBilling } from '@/services/nativeBilling';
import { nativePush } from '@/services/nativePush';
import { nativeServices } from '@/services/nativeServices';

import { storeBillingModule } from './modules/store-billing';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
}
setApiUrl(apiUrl);

const services = {
  ...nativeServices,
  billing: createNativeBilling(storeBillingModule),
  push: nativePush,
};

registerRootComponent(() => <App services={services} />);

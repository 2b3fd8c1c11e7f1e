import { registerRootComponent } from 'expo';

import { setApiUrl } from '@/api/client';
import { App } from '@/App';
import { nativePush } from '@/services/nativePush';
import { nativeServices } from '@/services/nativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
}
setApiUrl(apiUrl);

const services = { ...nativeServices, push: nativePush };

registerRootComponent(() => <App services={services} />);

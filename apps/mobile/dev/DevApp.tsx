import { setApiUrl } from '@/api/client';
import { App } from '@/App';

import { getDevApiUrl } from './apiUrl';
import { devServices } from './devServices';
import { DevMenu } from './menu/DevMenu';

setApiUrl(getDevApiUrl());

export default function DevApp() {
  return (
    <App services={devServices}>
      <DevMenu />
    </App>
  );
}

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { getApiUrl } from '@/config/apiUrl';
import { nativeDevice } from '@/device/native';
import { requestConfirmation } from '@/stores/confirmations';
import { App } from '../../App';
import { createLocalBilling, type PurchaseOutcome } from '../common/localBilling';

async function promptForOutcome(): Promise<PurchaseOutcome> {
  const isApproved = await requestConfirmation({
    title: 'Test store',
    message: 'This is a development build. Nothing is charged.',
    confirmLabel: 'Approve',
    cancelLabel: 'Refuse',
  });
  return isApproved ? 'approve' : 'refuse';
}

const apiUrl = getApiUrl();
const { tokenStorage } = nativeDevice;
const billing = createLocalBilling({ apiUrl, tokenStorage, getOutcome: promptForOutcome });
const device = { ...nativeDevice, billing };

registerRootComponent(() => createElement(App, { device, apiUrl }));

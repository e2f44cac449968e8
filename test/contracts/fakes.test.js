import {createFakeBilling} from '../../dev/fakes/billing';
import {createFakeClock} from '../../dev/fakes/clock';
import {createFakeCloud} from '../../dev/fakes/cloud';
import {createFakeSyncTransport} from '../../dev/fakes/syncTransport';
import {describeBillingContract} from './billingContract';
import {describeSyncTransportContract} from './syncTransportContract';

describe('fake Billing', () => {
  describeBillingContract(() => {
    const billing = createFakeBilling({clock: createFakeClock()});
    const {expirePurchases, simulateReinstall} = billing;
    return {
      billing,
      expirePurchases,
      simulateReinstall,
      setMode: mode => Object.assign(billing.state, {mode}),
    };
  });
});

describe('fake SyncTransport', () => {
  describeSyncTransportContract(() => {
    const transport = createFakeSyncTransport(
      createFakeCloud({clock: createFakeClock()}),
    );
    return {
      transport,
      setMode: mode => Object.assign(transport.state, {mode}),
      setAccountId: accountId => Object.assign(transport.state, {accountId}),
    };
  });
});

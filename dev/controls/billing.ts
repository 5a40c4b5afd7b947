import type { ControlGroup } from './controlGroup';

export const BILLING_CONTROLS: ControlGroup[] = [
  {
    title: 'Premium',
    actions: {
      Grant: ({ services }) => services.billing.grantPurchase(),
      Refund: ({ services }) => services.billing.revokePurchase(),
      'Bought on another phone': ({ services }) =>
        services.billing.setEntitlement('owned'),
    },
  },
  {
    title: 'Purchase sheet',
    actions: {
      Pays: ({ services }) => services.billing.setPurchaseOutcome('owned'),
      Cancels: ({ services }) =>
        services.billing.setPurchaseOutcome('cancelled'),
      'Stays pending': ({ services }) =>
        services.billing.setPurchaseOutcome('pending'),
    },
  },
  {
    title: 'App store',
    actions: {
      Working: ({ services }) => services.billing.setFault('none'),
      Unreachable: ({ services }) => services.billing.setFault('unreachable'),
      'Purchases disabled': ({ services }) =>
        services.billing.setFault('unavailable'),
      Failing: ({ services }) => services.billing.setFault('failed'),
      Unresponsive: ({ services }) => services.billing.setFault('unresponsive'),
    },
  },
];

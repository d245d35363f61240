import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { listOffers } from '@/services/entitlement/listOffers';
import { PRODUCT_IDS } from '@/types/api';

import { createPlanServices } from './createPlanServices';

jest.mock('@expo/app-integrity', () => ({}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const services = createPlanServices({ requestJson: jest.fn() });

it('stores values that a locked iPhone can read', async () => {
  await services.entitlementStorage.setItem('entitlement', '{}');

  expect(setItemAsync).toHaveBeenCalledWith('entitlement', '{}', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

it('does not report a read error as a missing value', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await expect(services.entitlementStorage.getItem('entitlement')).rejects.toThrow('not allowed');
});

it('has no prices and no purchases until billing is bound to a store', async () => {
  expect(await listOffers(services)).toEqual([]);
  await expect(services.billing.purchase(PRODUCT_IDS.lifetime)).rejects.toThrow('not bound');
});

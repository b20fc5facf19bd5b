import { nativeModules } from '../../../test/phone/nativeModules';
import { createPhoneStorage } from './createPhoneStorage';

it('reads what an earlier launch wrote', async () => {
  await createPhoneStorage().setItem('manzil.settings', 'అమీర్‌పేట్');

  expect(await createPhoneStorage().getItem('manzil.settings')).toBe('అమీర్‌పేట్');
});

it('returns null for a key that was never written', async () => {
  expect(await createPhoneStorage().getItem('manzil.unknown')).toBeNull();
});

it('writes to the database that installed apps use', async () => {
  await createPhoneStorage().setItem('manzil.alert', '{}');

  expect(nativeModules.RNAsyncStorage.setValues).toHaveBeenLastCalledWith('manzil', [
    { key: 'manzil.alert', value: '{}' },
  ]);
});

it('rejects when the write fails', async () => {
  nativeModules.RNAsyncStorage.setValues.mockRejectedValueOnce(new Error('disk is full'));

  await expect(createPhoneStorage().setItem('manzil.alert', '{}')).rejects.toThrow('disk is full');
});

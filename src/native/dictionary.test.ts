import '../../test/native/mockLibraries';
import { dictionary } from './dictionary';
import { NativeDictionary } from '../../test/native/mockSaybackNative';

test('reports a phone without a dictionary app as unavailable', async () => {
  NativeDictionary.openDefinition.mockResolvedValueOnce(false);
  await expect(dictionary.openDefinition('rather')).resolves.toBe(
    'unavailable',
  );
});

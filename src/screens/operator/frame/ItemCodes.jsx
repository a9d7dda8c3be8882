import { Text } from '../../../components/Text.jsx';

const BARCODE_SUFFIX_LENGTH = 4;

/** Inline text that tells look-alike items apart: the SKU and the end of the barcode. */
export function ItemCodes({ item }) {
  if (!item.barcode || item.barcode === item.sku) {
    return item.sku;
  }
  return (
    <>
      {item.sku} · barcode ends{' '}
      <Text weight="bold" color="text">
        {item.barcode.slice(-BARCODE_SUFFIX_LENGTH)}
      </Text>
    </>
  );
}

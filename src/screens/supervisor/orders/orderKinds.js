import { purchaseOrderSchema, salesOrderSchema } from '@shelfhand/domain/schemas/orders.js';
import {
  PURCHASE_ORDER_STATUS_LABELS,
  SALES_ORDER_STATUS_LABELS,
} from '@shelfhand/domain/vocabulary.js';
import FileInput from 'lucide-react-native/icons/file-input';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

/** What differs between sales and purchase orders, which share their list, form and page. */
export const ORDER_KINDS = {
  sales: {
    name: 'sales',
    label: 'Sales',
    noun: 'sales order',
    path: '/sales-orders',
    importKind: 'sales-orders',
    routeName: 'SalesOrder',
    schema: salesOrderSchema,
    statusLabels: SALES_ORDER_STATUS_LABELS,
    icon: ReceiptText,
    tone: 'pick',
    partyField: 'customerName',
    partyLabel: 'Customer',
    qtyField: 'qtyOrdered',
    refExample: 'SO-1001',
    purpose: 'Add what a customer ordered, then release it for picking.',
  },
  purchase: {
    name: 'purchase',
    label: 'Purchase',
    noun: 'purchase order',
    path: '/purchase-orders',
    importKind: 'purchase-orders',
    routeName: 'PurchaseOrder',
    schema: purchaseOrderSchema,
    statusLabels: PURCHASE_ORDER_STATUS_LABELS,
    icon: FileInput,
    tone: 'receive',
    partyField: 'supplierName',
    partyLabel: 'Supplier',
    qtyField: 'qtyExpected',
    refExample: 'PO-2001',
    purpose: 'Add what a supplier will deliver, then release it for receiving.',
  },
};

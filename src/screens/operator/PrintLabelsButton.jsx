import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { PrintLabelsSheet } from '../../components/labels/PrintLabelsSheet.jsx';
import { FlowLink } from './frame/FlowLink.jsx';

export function PrintLabelsButton({ request, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FlowLink icon={Printer} {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && <PrintLabelsSheet visible request={request} onClose={() => setIsOpen(false)} />}
    </>
  );
}

import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { Button } from '../../components/Button.jsx';
import { PrintLabelsSheet } from '../../components/labels/PrintLabelsSheet.jsx';

export function PrintLabelsButton({ request, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="link" icon={Printer} {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && <PrintLabelsSheet visible request={request} onClose={() => setIsOpen(false)} />}
    </>
  );
}

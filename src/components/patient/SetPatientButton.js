import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { Button } from '..';
import { SetPatientSheet } from './SetPatientSheet';

/** "Set patient", with its sheet. Props go to the Button. */
export function SetPatientButton(buttonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Set patient"
        icon={UserPlus}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && <SetPatientSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

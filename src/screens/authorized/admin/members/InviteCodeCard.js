import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { rotateInviteCode } from '../../../../api/organizations';
import {
  Button,
  Card,
  ConfirmSheet,
  FieldRow,
  showToast,
  ThemedText,
} from '../../../../components';
import { useAdminAction } from '../../../../hooks/useAdminAction';
import { useServices } from '../../../../hooks/useServices';

export function InviteCodeCard({ organization: { id, name, inviteCode } }) {
  const { linking } = useServices();
  const rotation = useAdminAction();
  const [isConfirming, setIsConfirming] = useState(false);

  const shareCode = () =>
    linking.shareText(
      `Join ${name} on Jumpbag: install the app, create an account, and enter the invite code ${inviteCode}`,
    );

  const rotateCode = async () => {
    const { error } = await rotation.run(api => rotateInviteCode(api, id));
    if (!error) {
      setIsConfirming(false);
      showToast('Invite code changed');
    }
  };

  return (
    <Card title="Invite code">
      <ThemedText selectable variant="dose" style={styles.code}>
        {inviteCode}
      </ThemedText>
      <ThemedText variant="secondary" color="textMuted">
        Anyone with this code can join and see your library and door codes.
      </ThemedText>
      <FieldRow>
        <Button
          isCompact
          variant="secondary"
          icon={Share2}
          label="Share"
          onPress={shareCode}
        />
        <Button
          isCompact
          variant="secondary"
          icon={RefreshCw}
          label="Replace"
          onPress={() => {
            rotation.clearError();
            setIsConfirming(true);
          }}
        />
      </FieldRow>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Replace the invite code?"
        message="The current code, and invitations already sent, stop working. Members are not affected."
        confirmLabel="Replace code"
        isLoading={rotation.isRunning}
        errorText={rotation.errorText}
        onConfirm={rotateCode}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3 },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useToast } from '@/contexts/ToastContext';
import {
  useProProduct,
  useProPurchase,
  type BillingAction,
  type BillingNotice,
} from '@/hooks/pro/useProPurchase';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SPACING } from '@/theme';

const SIGN_IN_LABEL = 'Already have Pro? Sign in';

interface PurchaseActionsProps {
  onClose: () => void;
}

export function PurchaseActions({ onClose }: PurchaseActionsProps): ReactNode {
  const { data: product, isError, isPending, refetch } = useProProduct();
  const { pendingAction, requestPro } = useProPurchase();
  const { showToast } = useToast();
  const { navigate } = useAppNavigation();
  const [notice, setNotice] = useState<BillingNotice | null>(null);

  async function unlockPro(action: BillingAction): Promise<void> {
    setNotice(null);
    const { isUnlocked, ...result } = await requestPro(action);
    if (isUnlocked) {
      showToast(result);
      onClose();
    } else {
      setNotice(result);
    }
  }

  function openSignIn(): void {
    onClose();
    navigate('SignIn');
  }

  if (product === null) {
    return (
      <>
        <Banner
          title="Purchases are unavailable here"
          message="If you bought Pro on another device, sign in with the account you sync it to."
        />
        <Button label={SIGN_IN_LABEL} onPress={openSignIn} />
      </>
    );
  }

  return (
    <>
      {notice && (
        <AppText
          role="alert"
          variant="captionStrong"
          color={notice.isError ? 'error' : 'text'}
          align="center"
        >
          {notice.message}
        </AppText>
      )}
      {isError ? (
        <Banner
          tone="error"
          title="Couldn’t reach the store"
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      ) : (
        <Button
          label={product ? `Get Pro for ${product.displayPrice}` : 'Get Pro'}
          isLoading={isPending || pendingAction === 'purchase'}
          disabled={pendingAction === 'restore'}
          onPress={() => void unlockPro('purchase')}
        />
      )}
      <View style={styles.links}>
        <Button
          variant="text"
          label="Restore purchase"
          isLoading={pendingAction === 'restore'}
          disabled={pendingAction === 'purchase'}
          onPress={() => void unlockPro('restore')}
          style={styles.link}
        />
        <Button
          variant="text"
          label={SIGN_IN_LABEL}
          disabled={pendingAction !== null}
          onPress={openSignIn}
          style={styles.link}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  link: { paddingHorizontal: SPACING.sm },
});

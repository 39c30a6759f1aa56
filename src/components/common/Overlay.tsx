import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the window and keeps focus inside. `children` render in a portal, so they see the
 * app-wide contexts but not those of the calling screen.
 *
 * Modal handles Android's back button and Escape. iOS gets a plain view, because it cannot present
 * a modal, a share sheet or a photo picker while another modal is open or closing.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <Portal>
      {Platform.OS === 'ios' ? (
        <View
          role="dialog"
          // View ignores `aria-modal` on a phone.
          accessibilityViewIsModal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      ) : (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={label}
          onRequestClose={onClose}
        >
          {children}
        </Modal>
      )}
    </Portal>
  );
}

import { useDeferredValue, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UpdatePrompt } from '@/components/app/UpdatePrompt';
import { createThemedStyles } from '@/theme';
import { DetailPlaceholder } from './DetailPlaceholder';
import { DialogPane } from './DialogPane';
import type { PaneLayout } from './paneLayout';
import type { StackRoute } from './routeStack';
import { Sidebar } from './Sidebar';
import { useListPaneWidth } from './useListPaneWidth';

const FULL_SIDEBAR_MIN_WINDOW_WIDTH = 1100;

interface PaneLayoutViewProps {
  layout: PaneLayout;
  renderStack: (routes: StackRoute[]) => ReactNode;
}

/** The main and dialog stacks keep their position in this tree at every width, so never remount. */
export function PaneLayoutView({ layout, renderStack }: PaneLayoutViewProps): ReactNode {
  const { isWide, sectionName, hasDetailPane, mainRoutes, detailRoutes, dialogRoutes } = layout;
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const topDialogRoute = dialogRoutes[dialogRoutes.length - 1];
  const hasDialog = topDialogRoute !== undefined;
  // `inert` restyles every element under it, which would delay the dialog's first frame.
  const isInert = useDeferredValue(hasDialog) && hasDialog;
  const listWidth = useListPaneWidth();

  return (
    <View style={styles.window}>
      <UpdatePrompt isDeferred={hasDialog} />
      {/* Fabric flattens a collapsable view unless it is hidden, which would re-attach the stacks. */}
      <View
        aria-hidden={hasDialog}
        inert={isInert}
        collapsable={false}
        style={[styles.row, { paddingRight: insets.right }]}
      >
        {isWide && (
          <Sidebar sectionName={sectionName} isCompact={width < FULL_SIDEBAR_MIN_WINDOW_WIDTH} />
        )}
        <View role="main" style={styles.row}>
          <View style={hasDetailPane ? [styles.list, { width: listWidth }] : styles.fill}>
            {renderStack(mainRoutes)}
          </View>
          {hasDetailPane && (
            <View style={styles.fill}>
              {detailRoutes.length > 0 ? (
                renderStack(detailRoutes)
              ) : (
                <DetailPlaceholder listName={sectionName} />
              )}
            </View>
          )}
        </View>
      </View>
      <DialogPane topRouteName={topDialogRoute?.name} isWide={isWide}>
        {hasDialog && renderStack(dialogRoutes)}
      </DialogPane>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  window: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  list: { boxSizing: 'content-box', borderRightWidth: 1, borderRightColor: colors.border },
}));
